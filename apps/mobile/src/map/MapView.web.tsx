import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as LibreMap, Marker, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { PinBadge } from './PinBadge';
import { CAMERA_MS, touchAt } from './layers';
import type { MapPin, MapViewProps } from './mapView.types';
import { webStyle } from './webStyle';

setWorkerUrl('/maplibre-gl-worker.mjs');

const CLOSEST_FIT_ZOOM = 16;
const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** `?at=lat,lon,zoom` opens the map on a place. Read before the router rewrites the address. */
const [linkedLat, linkedLon, linkedZoom] = (new URLSearchParams(window.location.search).get('at') ?? '')
  .split(',')
  .map(Number);
const LINKED =
  Math.abs(linkedLat) <= 90 && Number.isFinite(linkedLon + linkedZoom)
    ? { center: { lat: linkedLat, lon: linkedLon }, zoom: linkedZoom }
    : null;

function PinMarker({
  map,
  pin,
  onDrag,
}: {
  map: LibreMap;
  pin: MapPin;
  onDrag: MapViewProps['onDrag'];
}): ReactElement {
  const [marker] = useState(() =>
    new Marker({ element: document.createElement('div'), draggable: pin.name !== null }).setLngLat(pin.point),
  );
  const dropped = useEffectEvent(
    () =>
      pin.name &&
      onDrag(pin.name, touchAt({ lat: marker.getLngLat().lat, lon: marker.getLngLat().lng }, map.getZoom())),
  );
  useEffect(() => {
    marker.addTo(map).on('dragend', () => dropped());
    return () => void marker.remove();
  }, [map, marker]);
  useEffect(() => void marker.setLngLat(pin.point), [marker, pin.point]);
  return createPortal(<PinBadge pin={pin} />, marker.getElement());
}

export function MapView({
  tileUrl,
  route,
  pins,
  frame,
  insets,
  credit,
  onTap,
  onDrag,
}: MapViewProps): ReactElement {
  const theme = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const corner = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap | null>(null);
  const tapped = useEffectEvent(onTap);

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    const created = new LibreMap({
      container: element,
      center: [15, 35],
      zoom: 1.5,
      ...LINKED,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    created.touchZoomRotate.disableRotation();
    created.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === created.getCanvas())
        tapped(touchAt({ lat: lngLat.lat, lon: lngLat.lng }, created.getZoom()));
    });
    // The resting camera, in the form of `?at=`.
    const publishCamera = (): void =>
      element.setAttribute(
        'data-at',
        [created.getCenter().lat, created.getCenter().lng, created.getZoom()].join(),
      );
    created.on('moveend', publishCamera);
    created.on('movestart', () => element.removeAttribute('data-at'));
    publishCamera();
    const scale = new ScaleControl().onAdd(created);
    corner.current?.prepend(scale);
    setMap(created);
    return () => created.remove();
  }, []);

  useEffect(() => void map?.setStyle(webStyle(theme, tileUrl, route)), [map, theme, tileUrl, route]);

  useEffect(() => {
    if (!frame || (frame.opening && LINKED)) return;
    const { west, south, east, north } = frame.box;
    map?.fitBounds([west, south, east, north], {
      padding: frame.padding,
      maxZoom: CLOSEST_FIT_ZOOM,
      duration: frame.opening ? 0 : CAMERA_MS,
    });
  }, [map, frame]);

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0 }} />
      <div
        ref={corner}
        style={{
          position: 'absolute',
          left: insets.left + 8,
          bottom: insets.bottom + 4,
          maxWidth: '55%',
          fontFamily: 'system-ui, sans-serif',
          display: 'grid',
          justifyItems: 'start',
        }}
      >
        <a href={COPYRIGHT_URL} target="_blank" rel="noreferrer" style={{ textDecoration: 'none' }}>
          <Text tone="secondary" style={{ fontSize: 11, backgroundColor: theme.land }}>
            {credit}
          </Text>
        </a>
      </div>
      {map && pins.map((pin) => <PinMarker key={pin.label} map={map} pin={pin} onDrag={onDrag} />)}
    </>
  );
}
