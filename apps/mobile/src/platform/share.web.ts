import type { ShareFile } from './files.types';

/** Browsers read a download's address some time after the click. */
const KEEP_URL_MS = 60_000;

export const shareFile: ShareFile = async ({ name, content, mimeType }) => {
  const isData = typeof content === 'string' || content instanceof Uint8Array;
  const url = isData ? URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType })) : content.uri;
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(url), KEEP_URL_MS);
};
