import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RiverSheet } from '../../src/features/river/RiverSheet';

export default function RiverRoute(): ReactElement {
  return <RiverSheet id={useLocalSearchParams<{ id: string }>().id} />;
}
