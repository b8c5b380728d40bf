import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

const CACHE = 'file:///cache';
const US_LETTER = { width: 612, height: 792 };

/** The phone's files and the system sheets that take them. A "PDF" here is the JSON of what was rendered. */
export const files = {
  stored: new Map<string, Buffer>(),
  shared: [] as { uri: string; mimeType?: string }[],
  printed: [] as string[],
  /** What the user will choose in the picker; null backs out. */
  toPick: null as { name: string; content: Buffer } | null,
  /** Set while Android's share sheet is open. */
  closeShareSheet: null as (() => void) | null,
  pdf: (uri: string) => JSON.parse(contentOf(uri).toString()),
  reset() {
    Object.assign(files, { stored: new Map(), shared: [], printed: [], toPick: null, closeShareSheet: null });
  },
};

function contentOf(uri: string) {
  const content = files.stored.get(uri);
  if (!content) throw new Error(`No such file: ${uri}`);
  return content;
}

function storeUnderRandomName(content: Buffer) {
  const uri = `${CACHE}/${randomUUID()}`;
  files.stored.set(uri, content);
  return uri;
}

function create(uri: string, content: Buffer, overwrite = false) {
  const name = uri.slice(CACHE.length + 1);
  if (name.includes('/') || Buffer.byteLength(name) > 255) throw new Error(`Cannot create ${uri}`);
  if (files.stored.has(uri) && !overwrite) throw new Error(`Destination already exists: ${uri}`);
  files.stored.set(uri, content);
}

class File {
  uri: string;
  constructor(...parts: string[]) {
    this.uri = parts.join('/');
  }
  get size() {
    return contentOf(this.uri).length;
  }
  bytes = async () => new Uint8Array(contentOf(this.uri));
  base64 = async () => contentOf(this.uri).toString('base64');
  create = (options?: { overwrite: boolean }) => create(this.uri, Buffer.alloc(0), options?.overwrite);
  write = (bytes: Uint8Array) => create(this.uri, Buffer.from(bytes), true);
  async move(destination: File, options?: { overwrite: boolean }) {
    // A caller that does not await the move must find no file yet.
    await Promise.resolve();
    create(destination.uri, contentOf(this.uri), options?.overwrite);
    files.stored.delete(this.uri);
    this.uri = destination.uri;
  }
}

export const fileSystemModule = { File, Paths: { cache: CACHE } };

export const printModule = {
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  printToFileAsync: async (options: object) => ({
    uri: storeUnderRandomName(Buffer.from(JSON.stringify({ ...US_LETTER, ...options }))),
  }),
  async printAsync({ uri }: { uri: string }) {
    contentOf(uri);
    files.printed.push(uri);
  },
};

export const sharingModule = {
  async shareAsync(uri: string, { mimeType }: { mimeType?: string } = {}) {
    if (files.closeShareSheet) {
      throw Object.assign(new Error('Another share request is being processed now.'), {
        code: 'ERR_SHARING_IN_PROGRESS',
      });
    }
    contentOf(uri);
    files.shared.push({ uri, mimeType });
    // Android settles when the sheet closes. iOS may never settle.
    await new Promise<void>((resolve) => {
      if (Platform.OS !== 'android') return;
      files.closeShareSheet = () => {
        files.closeShareSheet = null;
        resolve();
      };
    });
  },
};

export const documentPickerModule = {
  getDocumentAsync: async () =>
    files.toPick
      ? {
          canceled: false,
          assets: [{ name: files.toPick.name, uri: storeUnderRandomName(files.toPick.content) }],
        }
      : { canceled: true, assets: null },
};
