import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useDraft } from '../src/services/services';

export default function MapRoute(): ReactElement | null {
  return useDraft().section ? <Redirect href="/result" /> : null;
}
