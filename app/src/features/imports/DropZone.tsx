import { useLingui } from '@lingui/react/macro';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Card, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, themed, useIsDesktop } from '../../ui/theme';

const SOURCES = ['Fuelio', 'Drivvo', 'Fuelly', 'Spritmonitor', 'Road Trip', 'LubeLogger', 'Excel', 'CSV'];

export function DropZone({ isDragging, onChoose }: { isDragging: boolean; onChoose: () => unknown }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const canDrop = useIsDesktop() && Platform.OS === 'web';
  return (
    <Card align="center" gap="lg" style={[styles.zone, canDrop && styles.outlined, isDragging && styles.awaiting]}>
      <IconTile icon={FileUp} size={64} />
      <Stack gap="xs">
        <Text variant="heading" align="center">
          {canDrop ? t`Drop a file here` : t`Bring your history with you`}
        </Text>
        <Text color="muted" align="center">
          {t`Use another app’s export, your own spreadsheet or an archive from this app. You see a preview before anything is saved.`}
        </Text>
      </Stack>
      <Button label={t`Choose a file`} onPress={onChoose} />
      <Row wrap gap="sm" justify="center">
        {SOURCES.map((source) => (
          <Badge key={source} label={source} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  zone: { paddingVertical: space.xxl, paddingHorizontal: space.xl },
  outlined: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outline },
  awaiting: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
