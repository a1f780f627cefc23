/** The primary first. Without settings, a development build looks for a server on its own machine. */
export function serverUrls(): string[] {
  const fallback = process.env.EXPO_PUBLIC_FALLBACK_URL;
  return [process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:8080', ...(fallback ? [fallback] : [])];
}
