import { type CoordinatesReading, checkedCoordinates, unreadCoordinates } from './reading';

const NUMBER = '([-+]?\\d{1,3}(?:\\.\\d+)?)';
const PAIR = `${NUMBER}[,~_][+ ]?${NUMBER}(?![\\d.])`;
const SHORT_LINK =
  /goo\.gl\/|g\.co\/|osm\.org\/go\/|openstreetmap\.org\/go\/|mapy\.\w+\/s\/|maps\.apple\/p\/|binged\.it\//;

function parameter(name: string): string {
  return `[?&#]${name}=${NUMBER}(?![\\d.])`;
}

/** Patterns for latitude and longitude. A marked place comes before the centre of the view. */
const PATTERNS: { host?: RegExp; parts: string[]; lonFirst?: boolean }[] = [
  { parts: [`!8m2!3d${NUMBER}!4d${NUMBER}`] },
  { parts: [`!3d${NUMBER}!4d${NUMBER}`] },
  { parts: [parameter('mlat'), parameter('mlon')] },
  { host: /mapy\./, parts: [`source=coor&id=${PAIR}`], lonFirst: true },
  { host: /mapy\./, parts: [parameter('y'), parameter('x')] },
  { host: /yandex\./, parts: [`[?&]pt=${PAIR}`], lonFirst: true },
  { host: /yandex\./, parts: [`[?&]ll=${PAIR}`], lonFirst: true },
  { parts: [`[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`] },
  { host: /bing\./, parts: [`[?&]sp=point\\.${PAIR}`] },
  { host: /bing\./, parts: [`[?&]cp=${PAIR}`] },
  { host: /google\./, parts: [`/(?:place|search)/${PAIR}`] },
  // Other sites put the longitude first under these names.
  { host: /google\.|apple\.|waze\./, parts: [`[?&](?:ll|center)=${PAIR}`] },
  { parts: [`/@${PAIR}`] },
  { parts: [`#map=[\\d.]+/${NUMBER}/${NUMBER}`] },
  { parts: [parameter('lat'), parameter('(?:lon|lng)')] },
  // `geo:0,0?q=…` stands for no position.
  { parts: [`^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?\\?q=)${PAIR}(?!.*crs=(?!wgs84))`] },
];

/** Reads a `geo:` or map link in lower-case text; null when there is no link. */
export function readLink(text: string): CoordinatesReading | null {
  const found = /(?:\bgeo:|https?:\/\/|\bwww\.|\b[a-z]+\.[a-z]{2,5}\/).*/.exec(text);
  if (!found) return null;
  const link = found[0].replace(/%([2-7][\da-f])/g, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  if (SHORT_LINK.test(link)) return unreadCoordinates('shortLink');
  for (const { host, parts, lonFirst } of PATTERNS) {
    if (host && !host.test(link)) continue;
    const numbers = parts.flatMap((part) => new RegExp(part).exec(link)?.slice(1) ?? []).map(Number);
    if (numbers.length !== 2) continue;
    if (lonFirst) numbers.reverse();
    return checkedCoordinates(numbers[0], numbers[1], 'link');
  }
  return unreadCoordinates('linkWithoutPoint');
}
