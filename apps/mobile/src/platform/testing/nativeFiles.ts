type Content = string | Uint8Array;

/** What the native file, print and share modules were given, and what the picker will return. */
export const device = {
  files: new Map<string, Content>(),
  shared: [] as { name: string; content: Content; mimeType?: string }[],
  picked: null as { name: string; content: string } | null,
};

function stored(uri: string, content: Content): string {
  device.files.set(uri, content);
  return uri;
}

function read(uri: string): Content {
  const content = device.files.get(uri);
  if (content === undefined) throw new Error(`No file at ${uri}`);
  return content;
}

class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return read(this.uri).length;
  }
  create() {
    if (this.exists) throw new Error('The file already exists');
    stored(this.uri, '');
  }
  write(content: Content) {
    stored(this.uri, content);
  }
  delete() {
    read(this.uri);
    device.files.delete(this.uri);
  }
  async text() {
    return String(read(this.uri));
  }
  async move(destination: File) {
    destination.create();
    destination.write(read(this.uri));
    this.delete();
  }
}

export const fileSystem = { File, Paths: { cache: 'file:///cache' } };

export const sharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string }) {
    device.shared.push({ name: uri.slice(uri.lastIndexOf('/') + 1), content: read(uri), mimeType });
  },
};

/** The "PDF" holds the HTML that it was printed from. */
export const print = {
  printToFileAsync: async ({ html }: { html: string }) => ({ uri: stored('file:///print/1.pdf', html) }),
};

export const viewShot = {
  /** Gives a bare path, as iOS does. */
  captureRef: async () => stored('file:///shots/1.png', 'PNG').slice('file://'.length),
};

export const documentPicker = {
  async getDocumentAsync() {
    if (!device.picked) return { canceled: true, assets: null };
    const { name, content } = device.picked;
    return { canceled: false, assets: [{ name, uri: stored('file:///picked/1', content) }] };
  },
};
