import { useLingui } from '@lingui/react/macro';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { Button, IconButton } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { Card, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { toast, toastError } from '../../../ui/toast';

export function LinkCard({ url }: { url: string }): ReactNode {
  const { t } = useLingui();
  const copy = (): Promise<void> =>
    setStringAsync(url).then(
      (isCopied) => toast(isCopied ? t`Link copied` : t`Select the link and copy it by hand.`),
      toastError,
    );

  return (
    <Card>
      <Badge tone="success" label={t`Anyone with the link can read the dossier`} />
      <Row>
        <Stack grow>
          <Text variant="label" selectable>
            {url}
          </Text>
        </Stack>
        {Platform.OS !== 'web' && (
          <IconButton
            icon={Share2}
            label={t`Share link`}
            onPress={() => Share.share({ message: url }).catch(toastError)}
          />
        )}
      </Row>
      <ButtonRow>
        <Button compact icon={Copy} label={t`Copy link`} onPress={copy} />
        <Button compact variant="secondary" icon={Eye} label={t`Preview`} href={new URL(url).pathname} />
      </ButtonRow>
    </Card>
  );
}
