import { useLingui } from '@lingui/react/macro';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import type { ReactNode } from 'react';
import { Icon, IconTile } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export function HelpBanner(): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable href="/help" style={useStyles().banner}>
      <IconTile icon={HandHelping} size={44} />
      <Stack gap="none" grow>
        <Text variant="strong" color="onAccent">{t`Help on the road`}</Text>
        <Text variant="caption" color="onAccent">{t`Ask drivers nearby, or help one`}</Text>
      </Stack>
      <Icon icon={ChevronRight} color="onAccent" />
    </Touchable>
  );
}

const useStyles = themed((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
}));
