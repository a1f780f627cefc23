const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Without what XML cannot hold: control characters (a line break becomes a space) and half characters. */
export function printable(text: string): string {
  return text.replace(/[\t\n\r]+/g, ' ').replace(/[\p{Cc}\p{Cs}\ufffe\uffff]/gu, '');
}

/** Text that stays text in XML, SVG and HTML, in an element or an attribute. */
export function escapeMarkup(text: string): string {
  return printable(text).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

/** An element that holds text, or nothing when there is no text. */
export function textElement(tag: string, text: string | undefined): string {
  return text ? `<${tag}>${escapeMarkup(text)}</${tag}>` : '';
}

/** Degrees to a centimetre, and never with an exponent, which `xsd:decimal` forbids. */
export function degreesText(degrees: number): string {
  const rounded = Math.round(degrees * 1e7) / 1e7;
  return rounded !== 0 && Math.abs(rounded) < 1e-6 ? rounded.toFixed(7) : String(rounded);
}

/** Undoes `escapeMarkup`, for a reader that leaves entities as they are. */
export function unescapeMarkup(text: string): string {
  return text.replace(
    /&[#\w]+;/g,
    (entity) => Object.keys(ENTITIES).find((key) => ENTITIES[key] === entity) ?? entity,
  );
}
