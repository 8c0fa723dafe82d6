// The part of expo-file-system that the app uses, in memory. It throws where the real one does.

const CACHE = 'file:///cache';

export const disk = { files: new Map(), folders: new Set([CACHE]), isFull: false, writes: 0 };

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return disk.files.has(this.uri) || disk.folders.has(this.uri);
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const entries of [disk.files, disk.folders]) {
      for (const uri of entries.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File extends Entry {
  get lastModified() {
    return disk.files.get(this.uri)?.order ?? null;
  }

  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }

  async text() {
    return Buffer.from(disk.files.get(this.uri).content).toString();
  }

  write(content) {
    if (!disk.folders.has(parentOf(this.uri))) throw new Error(`${this.uri} has no folder`);
    if (disk.isFull) throw new Error('No space left on device');
    disk.files.set(this.uri, { content, order: (disk.writes += 1) });
  }
}

export class Directory extends Entry {
  create({ intermediates, idempotent }) {
    if (this.exists ? !idempotent : !intermediates && !disk.folders.has(parentOf(this.uri))) {
      throw new Error(`${this.uri} cannot be created`);
    }
    for (let uri = this.uri; uri !== CACHE; uri = parentOf(uri)) disk.folders.add(uri);
  }

  list() {
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

export const Paths = { cache: new Directory(CACHE) };
