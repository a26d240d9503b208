// An in-memory expo-file-system that throws where the native module does.
import { posix } from 'node:path';

/** Maps a file URI to `{ bytes, lastModified }`. */
export const files = new Map();
export const openHandles = new Set();

export function resetFileSystem() {
  files.clear();
  openHandles.clear();
}

export function addFile(uri, bytes = [], lastModified = Date.now()) {
  files.set(uri, { bytes: Uint8Array.from(bytes), lastModified });
}

export function listUris() {
  return [...files.keys()].sort();
}

export function buildCodedError(code) {
  return Object.assign(new Error(code), { code });
}

function joinPath(...segments) {
  return segments.map((segment) => segment.uri ?? segment).join('/');
}

function getEntry(uri) {
  if (!files.has(uri)) throw new Error(`ENOENT: ${uri}`);
  return files.get(uri);
}

export class File {
  constructor(...segments) {
    this.uri = joinPath(...segments);
  }

  get name() {
    return posix.basename(this.uri);
  }

  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return getEntry(this.uri).bytes.length;
  }

  get lastModified() {
    return getEntry(this.uri).lastModified;
  }

  async bytes() {
    return getEntry(this.uri).bytes;
  }

  create({ intermediates, overwrite }) {
    if (this.exists && !overwrite) throw new Error(`EEXIST: ${this.uri}`);
    const parent = new Directory(posix.dirname(this.uri));
    if (!parent.exists && !intermediates) throw new Error(`ENOENT: ${parent.uri}`);
    addFile(this.uri);
  }

  open() {
    const handle = new FileHandle(getEntry(this.uri));
    openHandles.add(handle);
    return handle;
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`ENOENT: ${this.uri}`);
  }

  rename(name) {
    const entry = getEntry(this.uri);
    this.delete();
    this.uri = joinPath(posix.dirname(this.uri), name);
    files.set(this.uri, entry);
  }

  async copy(directory) {
    const targetUri = joinPath(directory, this.name);
    if (files.has(targetUri)) throw buildCodedError('ERR_DESTINATION_ALREADY_EXISTS');
    addFile(targetUri, getEntry(this.uri).bytes);
  }
}

export class FileHandle {
  constructor(entry) {
    this.entry = entry;
    this.offset = 0;
  }

  readBytes(length) {
    this.offset += length;
    return this.entry.bytes.slice(this.offset - length, this.offset);
  }

  writeBytes(bytes) {
    this.entry.bytes = Uint8Array.of(...this.entry.bytes, ...bytes);
  }

  close() {
    openHandles.delete(this);
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...segments) {
    this.uri = joinPath(...segments);
  }

  get exists() {
    return this.info().files.length > 0;
  }

  info() {
    const prefix = `${this.uri}/`;
    const names = listUris()
      .filter((uri) => uri.startsWith(prefix))
      .map((uri) => uri.slice(prefix.length).split('/')[0]);
    return { files: [...new Set(names)] };
  }

  list() {
    return this.info()
      .files.map((name) => joinPath(this, name))
      .map((uri) => (files.has(uri) ? new File(uri) : new Directory(uri)));
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
  join: joinPath,
};
