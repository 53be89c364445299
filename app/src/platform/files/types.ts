export type FileKind = 'photo' | 'pdf';
export type Bytes = Uint8Array<ArrayBuffer>;

export interface PickedFile {
  kind: FileKind;
  name: string;
  /** For a preview. */
  uri: string;
  bytes: Bytes;
}

export type PhotoSource = 'camera' | 'library';

export class PermissionDenied extends Error {}

/** Files kept on the device, by name. */
export interface DeviceFiles {
  write(name: string, bytes: Bytes): Promise<void>;
  read(name: string): Promise<Bytes | null>;
  remove(name: string): Promise<void>;
  names(): Promise<string[]>;
}

/** An address that an image or a viewer can show, until it is released. */
export interface ShownFile {
  uri: string;
  release: () => void;
}
