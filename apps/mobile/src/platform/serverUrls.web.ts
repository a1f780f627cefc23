/** The server that sent the page, and the fallback that it named in /servers.js. */
export function serverUrls(): string[] {
  const { riverFallbackUrl } = window as { riverFallbackUrl?: string | null };
  return [window.location.origin, ...(riverFallbackUrl ? [riverFallbackUrl] : [])];
}
