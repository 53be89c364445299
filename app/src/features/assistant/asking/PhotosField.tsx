import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PHOTOS } from '@garage/core/assistant/contracts';
import type { PickedFile } from '../../../platform/files/types';
import { newId } from '../../../platform/ids';
import { FieldFrame } from '../../../ui/form/FieldFrame';
import { FilePicker } from '../../../ui/form/FilePicker';
import type { FieldBinding } from '../../../ui/form/useForm';
import { Icon } from '../../../ui/Icon';
import { Row, Stack } from '../../../ui/layout';
import { radius, space, themed, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { PhotoTile } from '../PhotoTile';
import type { QuestionForm } from './useQuestionForm';

type Props = FieldBinding<string[]> & Pick<QuestionForm, 'photos'>;

export function PhotosField({ photos, value: ids, onChange, error }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();

  function keep(file: PickedFile): string {
    const id = newId();
    photos.set(id, file);
    return id;
  }

  function remove(id: string): void {
    photos.delete(id);
    onChange(ids.filter((other) => other !== id));
  }

  return (
    <FieldFrame
      label={t`Photos`}
      hint={t`Up to ${MAX_PHOTOS} photos. Take one close up and one from a few steps back.`}
      error={error}
    >
      <Stack gap="sm">
        {ids.length > 0 && (
          <Row gap="sm">
            {ids.map((id, index) => {
              const number = index + 1;
              return (
                <PhotoTile key={id} uri={photos.get(id)?.uri} number={number}>
                  <Touchable aria-label={t`Remove photo ${number}`} onPress={() => remove(id)} style={styles.corner}>
                    <View style={styles.cross}>
                      <Icon icon={X} color="text" size={16} />
                    </View>
                  </Touchable>
                </PhotoTile>
              );
            })}
          </Row>
        )}
        {ids.length < MAX_PHOTOS && (
          <FilePicker limit={MAX_PHOTOS - ids.length} onPick={(files) => onChange([...ids, ...files.map(keep)])} />
        )}
      </Stack>
    </FieldFrame>
  );
}

const useStyles = themed((colors) => ({
  corner: {
    alignSelf: 'flex-end',
    alignItems: 'flex-end',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: space.xs,
  },
  cross: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
