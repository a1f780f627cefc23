import { OSM_CREDIT } from '@river-length/core';
import { type DataInfo, MAP_TILES } from '@river-length/protocol';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { router, usePathname } from 'expo-router';
import { useStore } from 'zustand';
import { MapView } from '../../map/MapView';
import { routeShape } from '../../map/layers';
import type { MapViewProps } from '../../map/mapView.types';
import { useDraft, useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { GUTTER, PANEL_WIDTH, useIsWide, useTheme } from '../../ui/theme';
import { PIN_NAMES } from '../draft/draftStore';
import { Hint } from './Hint';
import { drawingOf, subjectOf } from './scene';

const FRAME_MARGIN = 48;
/** Room for the hint above a route, and for Clear below it. */
const CONTROLS_HEIGHT = 90;
const SEARCH_HEIGHT = 64;
const LEAST_FRAME_HEIGHT = 60;

/** The home screen. `children` is the route's sheet, which lies over the live map. */
export function MapScreen({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('map');
  const { servers, scene } = useServices();
  const { shown, marker } = useStore(scene);
  const path = usePathname();
  const isSearching = path === '/search';
  const isMeasuring = path === '/' || path === '/result';
  const { t: searchWords } = useTranslation('search');
  const draft = useDraft();
  const { section } = draft;
  const theme = useTheme();
  const isWide = useIsWide();
  const safe = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [info, setInfo] = useState<DataInfo | null>(null);
  const [frame, setFrame] = useState<MapViewProps['frame']>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const hasSheet = path !== '/' && !isSearching && sheetHeight > 0;
  const insets = {
    ...safe,
    left: safe.left + (isWide && hasSheet ? PANEL_WIDTH + GUTTER : 0),
    bottom: !isWide && hasSheet ? sheetHeight : safe.bottom,
  };

  const pins = PIN_NAMES.flatMap((name) => {
    const point = draft.touches[name]?.point ?? draft.pins[name]?.point;
    return point
      ? [{ name, label: t('pin', { pin: name }), point, pending: draft.touches[name] !== undefined }]
      : [];
  });

  const isTall = insets.bottom > height / 2;
  const subject = subjectOf(shown, section);
  const fit = useEffectEvent((opening: boolean): void => {
    const box = opening ? path === '/' && pins.length === 0 && info?.box : subject?.box();
    const top = insets.top + SEARCH_HEIGHT + (isMeasuring && !isTall ? CONTROLS_HEIGHT : FRAME_MARGIN);
    const padding = {
      top,
      right: insets.right + FRAME_MARGIN,
      bottom: Math.min(
        height - top - LEAST_FRAME_HEIGHT,
        insets.bottom + (isTall ? FRAME_MARGIN : CONTROLS_HEIGHT),
      ),
      left: insets.left + FRAME_MARGIN,
    };
    // A found point goes to the very centre.
    if (box)
      setFrame({
        box,
        padding: shown && 'place' in shown ? { top: 0, right: 0, bottom: 0, left: 0 } : padding,
        opening,
      });
  });
  // Without it the map opens on the world, and measuring reports the failure.
  useEffect(() => void servers.info().then(setInfo, () => undefined), [servers]);
  useEffect(() => fit(true), [info]);
  // Only for a new subject or sheet size: a map that moved after each drag would fight the finger.
  useEffect(() => {
    // A moment later, once its sheet has been laid out.
    const timer = hasSheet ? setTimeout(() => fit(false), 50) : undefined;
    return () => clearTimeout(timer);
  }, [hasSheet, isTall, subject?.id]);
  const route = useMemo(() => routeShape(drawingOf(shown, section)), [shown, section]);

  const sides = { left: insets.left + GUTTER, right: insets.right + GUTTER };
  return (
    <View style={[styles.screen, { backgroundColor: theme.land }]}>
      <MapView
        tileUrl={servers.activeUrl() + MAP_TILES.path}
        route={route}
        pins={[
          ...(isMeasuring ? pins : []),
          ...(marker ? [{ name: null, label: t('marker'), point: marker, pending: false }] : []),
        ]}
        frame={frame}
        insets={insets}
        credit={info?.credits.join(' · ') ?? OSM_CREDIT}
        onTap={(touch) => isMeasuring && draft.tap(touch)}
        onDrag={draft.drag}
      />
      <View style={[styles.overlay, sides, { top: safe.top + GUTTER }]}>
        <View style={styles.search}>
          {!isSearching && (
            <Button
              floating
              label={searchWords('open')}
              icon="search"
              onPress={() => router.navigate('/search')}
            />
          )}
        </View>
        {isMeasuring && <Hint />}
      </View>
      <View style={[styles.overlay, { right: sides.right, bottom: insets.bottom + GUTTER }]}>
        {isMeasuring && pins.length > 0 && (
          <Button floating label={t('clear')} icon="clear" onPress={draft.clear} />
        )}
        {isMeasuring && draft.cleared && (
          <Button floating label={t('undo')} icon="undo" onPress={draft.undoClear} />
        )}
      </View>
      <View
        onLayout={({ nativeEvent }) => setSheetHeight(isSearching ? 0 : nativeEvent.layout.height)}
        style={[
          styles.overlay,
          isSearching
            ? StyleSheet.absoluteFill
            : isWide
              ? { ...styles.panel, top: safe.top + GUTTER, left: safe.left + GUTTER }
              : styles.dock,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  panel: { width: PANEL_WIDTH, maxHeight: '92%' },
  dock: { left: 0, right: 0, bottom: 0, maxHeight: '60%' },
});
