export interface FileType {
  mimeType: string;
  /** The same type as iOS names it. */
  uti: string;
}

export interface OutgoingFile extends FileType {
  /** With its extension; see `safeFileName`. */
  name: string;
  /** Text, bytes, or a file that a native module wrote (in the browser, a data or blob URL). */
  content: string | Uint8Array | { uri: string };
}

export interface PickedFile {
  name: string;
  bytes: number;
  /** Reads it, so that a caller can refuse it by its size first. */
  text(): Promise<string>;
}

/** Opens the share sheet; in the browser, downloads. Rejects when the file cannot be written or offered. */
export type ShareFile = (file: OutgoingFile) => Promise<void>;

/** Null when the user picks nothing. */
export type PickFile = () => Promise<PickedFile | null>;
