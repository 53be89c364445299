import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { downloadAvatar, type Person } from '@garage/core/account/contracts';
import { api } from '../../platform/api';
import type { Bytes } from '../../platform/files/types';
import { useShownFile } from '../../platform/files/useShownFile';
import { queryClient } from '../../platform/queries';
import { Text } from '../../ui/Text';
import { radius, themed } from '../../ui/theme';

// A new avatar gets a new id, so one download serves every row that shows it.
const loadAvatar = (avatarId: string): Promise<Bytes> =>
  queryClient.fetchQuery({
    queryKey: [downloadAvatar.path, avatarId],
    queryFn: () => api.download(downloadAvatar, { params: { avatarId } }),
    staleTime: 'static',
  });

export function Avatar({
  person,
  size = 40,
}: {
  person: Pick<Person, 'username' | 'avatarId'>;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const { data: uri } = useShownFile(person.avatarId, 'photo', loadAvatar);
  const box = { width: size, height: size };
  return (
    <View aria-hidden style={[styles.circle, box]}>
      {uri ? (
        <Image source={{ uri }} style={box} />
      ) : (
        <Text
          variant="strong"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {person.username.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  circle: {
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
}));
