import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareFile } from './files.types';

export const shareFile: ShareFile = async ({ name, content, mimeType, uti }) => {
  // The receiving app may read it after the sheet has closed, so the system is left to clear it.
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  if (typeof content === 'string' || content instanceof Uint8Array) {
    file.create();
    file.write(content);
  } else {
    await new File(content.uri).move(file);
  }
  await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
};
