import { phone } from './phone.ts';

const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/');

/** expo-file-system over the phone's memory. */
class Entry {
  constructor(...parts) {
    this.uri = uriOf(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get contents() {
    return [...phone.files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  delete() {
    for (const uri of this.contents) phone.files.delete(uri);
  }
}

export class Directory extends Entry {
  create() {}
  list() {
    return this.contents.map((uri) => new File(uri));
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }
  get size() {
    return phone.files.get(this.uri).length;
  }
  async write(bytes) {
    phone.files.set(this.uri, bytes);
  }
  async bytes() {
    return phone.files.get(this.uri);
  }
  async move(destination) {
    await destination.write(await this.bytes());
    this.delete();
  }
  async preview() {
    phone.handedOver.push(this.uri);
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
