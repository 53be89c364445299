import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { IconTile } from '../../../ui/Icon';
import type { AttachedFile } from '../records/attachedFile';
import { useVehicleFile } from '../useVehicleFile';

export function DocumentThumbnail({
  file: { id, kind, picked },
  size = 44,
}: {
  file: AttachedFile;
  size?: number;
}): ReactNode {
  const stored = useVehicleFile(kind === 'photo' && !picked ? id : null, 'photo', 'thumbnail');
  const uri = kind === 'photo' ? (picked?.uri ?? stored.data) : undefined;
  return uri ? (
    <Image aria-hidden source={{ uri }} style={{ width: size, height: size, borderRadius: 10 }} />
  ) : (
    <IconTile icon={FileText} size={size} />
  );
}
