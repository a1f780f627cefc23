import Mapbox from '@rnmapbox/maps';
import { MAP_TILES } from '@river-length/protocol';
import type { Position } from 'geojson';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { mapKeys, toCamelCase } from 'remeda';
import type { Touch } from '../features/draft/draftStore';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { PinBadge } from './PinBadge';
import { CAMERA_MS, type Layer, overlayLayers, touchAt } from './layers';
import type { MapViewProps } from './mapView.types';

const TOKEN = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const MARGIN = 8;
if (TOKEN) void Mapbox.setAccessToken(TOKEN);

function nativeLayer({ id, source, type, layout, paint }: Layer): ReactElement {
  const style = mapKeys({ ...layout, ...paint }, (key) => toCamelCase(key));
  const props = { id, style, sourceLayerID: source === 'rivers' ? MAP_TILES.layers.rivers : undefined };
  return type === 'line' ? (
    <Mapbox.LineLayer key={id} {...props} />
  ) : (
    <Mapbox.SymbolLayer key={id} {...props} />
  );
}

export function MapView({ tileUrl, route, pins, frame, insets, onTap, onDrag }: MapViewProps): ReactElement {
  const theme = useTheme();
  const { t } = useTranslation('map');
  const zoom = useRef(0);
  useEffect(() => {
    if (TOKEN) Mapbox.setTelemetryEnabled(false);
  }, []);
  const camera = useMemo(
    () =>
      frame && {
        bounds: { ne: [frame.box.east, frame.box.north], sw: [frame.box.west, frame.box.south] },
        padding: {
          paddingTop: frame.padding.top,
          paddingRight: frame.padding.right,
          paddingBottom: frame.padding.bottom,
          paddingLeft: frame.padding.left,
        },
        animationDuration: frame.opening ? 0 : CAMERA_MS,
      },
    [frame],
  );

  // Android's map view throws without a token.
  if (!TOKEN) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.unavailable, { backgroundColor: theme.land }]}>
        <Text kind="title">{t('unavailable')}</Text>
      </View>
    );
  }
  const touch = ([lon, lat]: Position): Touch => touchAt({ lat, lon }, zoom.current);
  const layersOf = (source: Layer['source']): ReactElement[] =>
    overlayLayers(theme)
      .filter((layer) => layer.source === source)
      .map(nativeLayer);
  const bottom = insets.bottom + MARGIN;
  const left = insets.left + MARGIN;
  return (
    <Mapbox.MapView
      style={StyleSheet.absoluteFill}
      styleURL={theme.dark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light}
      pitchEnabled={false}
      rotateEnabled={false}
      logoPosition={{ bottom, left }}
      attributionPosition={{ bottom, left: left + 90 }}
      scaleBarPosition={{ bottom: bottom + 32, left }}
      onCameraChanged={({ properties }) => (zoom.current = properties.zoom)}
      onPress={({ geometry }) => onTap(touch(geometry.coordinates))}
    >
      <Mapbox.Camera {...camera} />
      <Mapbox.VectorSource id="rivers" tileUrlTemplates={[tileUrl]} maxZoomLevel={MAP_TILES.maxZoom}>
        {layersOf('rivers')}
      </Mapbox.VectorSource>
      <Mapbox.ShapeSource id="route" shape={route}>
        {layersOf('route')}
      </Mapbox.ShapeSource>
      {pins.map((pin) => (
        // Android draws a pin's view once, to a bitmap, so a new look needs a new key.
        <Mapbox.PointAnnotation
          key={`${pin.name} ${pin.pending} ${theme.dark}`}
          id={pin.name ?? 'marker'}
          coordinate={[pin.point.lon, pin.point.lat]}
          draggable={pin.name !== null}
          onDragEnd={({ geometry }) => pin.name && onDrag(pin.name, touch(geometry.coordinates))}
        >
          <PinBadge pin={pin} />
        </Mapbox.PointAnnotation>
      ))}
    </Mapbox.MapView>
  );
}

const styles = StyleSheet.create({ unavailable: { alignItems: 'center', justifyContent: 'center' } });
