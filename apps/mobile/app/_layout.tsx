import '../src/locales';
import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { MapScreen } from '../src/features/map/MapScreen';
import { ServicesContext, createServices } from '../src/services/services';

// Sheets are routes drawn over the map in one view tree: a native modal would take the map's touches.
export default function Layout(): ReactElement {
  const [services] = useState(createServices);
  return (
    <ServicesContext value={services}>
      <StatusBar style="auto" />
      <MapScreen>
        <Slot />
      </MapScreen>
    </ServicesContext>
  );
}
