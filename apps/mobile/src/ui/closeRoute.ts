import { router } from 'expo-router';

/** Back to where the user came from; after a link or a reload, to the map. */
export function closeRoute(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
