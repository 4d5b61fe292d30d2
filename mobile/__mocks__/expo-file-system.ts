import { hardware } from '../test/support/hardware';

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

function store(uri, bytes) {
  const tornAt = hardware.beforeStorage('write', uri);
  hardware.files.set(uri, bytes.subarray(0, tornAt));
  if (tornAt !== undefined) throw new Error(`The write to ${uri} was cut short`);
}

export class File extends Entry {
  get exists() {
    return hardware.files.has(this.uri);
  }
  get size() {
    return hardware.files.get(this.uri)?.length ?? 0;
  }
  get contentUri() {
    return this.uri.replace('file:', 'content:');
  }
  bytesSync() {
    if (!this.exists) throw new Error(`No file at ${this.uri}`);
    return hardware.files.get(this.uri);
  }
  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }
  write(content) {
    store(this.uri, Buffer.from(content));
  }
  delete() {
    this.bytesSync();
    hardware.beforeStorage('delete', this.uri);
    hardware.files.delete(this.uri);
  }
  async copy(target) {
    store(target.uri, this.bytesSync());
  }
  async move(target) {
    hardware.beforeStorage('move', this.uri);
    hardware.files.set(target.uri, this.bytesSync());
    hardware.files.delete(this.uri);
  }
  async upload(url, { headers, parameters, fieldName, mimeType, signal, onProgress }) {
    const body = new FormData();
    for (const [field, value] of Object.entries(parameters)) body.append(field, value);
    body.append(fieldName, new Blob([this.bytesSync()], { type: mimeType }), this.name);
    onProgress({ bytesSent: this.size / 2, totalBytes: this.size });
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  }
}

export class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  create() {}
  list() {
    return [...hardware.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }
  delete() {
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };

export const UploadType = { MULTIPART: 1 };
