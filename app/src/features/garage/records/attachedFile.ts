import type { FileKind, PickedFile } from '../../../platform/files/types';
import { newId } from '../../../platform/ids';

/** A record's file as a form holds it: one that is stored, or one that was just picked. */
export interface AttachedFile {
  id: string;
  kind: FileKind;
  picked?: PickedFile;
}

export const attach = (picked: PickedFile): AttachedFile => ({ id: newId(), kind: picked.kind, picked });
