import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '../../ui/Brand';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { AboveKeyboard, FieldScrollView } from '../../ui/keyboard';
import { Divider, Stack } from '../../ui/layout';
import { RoadScene } from '../../ui/RoadScene';
import { Text } from '../../ui/Text';
import { radius, space, themed, useIsDesktop } from '../../ui/theme';
import { LanguageChoice } from './LanguageChoice';
import { SignInForm } from './SignInForm';

/** `onOpen` leads to the screens that need no account. */
export function SignInScreen({ onOpen = router.navigate }: { onOpen?: (href: string) => void }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <AboveKeyboard>
        <FieldScrollView style={styles.half} contentContainerStyle={styles.content}>
          <Brand />
          {!isDesktop && <RoadScene style={styles.banner} />}
          <Stack gap="xs">
            <Text variant="title" role="heading" aria-level={1}>{t`Everything your car needs`}</Text>
            <Text color="muted">{t`Fuel, service and papers that work with no signal. Workshops, towing and fellow drivers when you need them.`}</Text>
          </Stack>
          <SignInForm />
          <Divider />
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              icon={SquareParking}
              label={t`Find my car`}
              onPress={() => onOpen('/parking')}
            />
            <Button compact variant="dangerSoft" icon={Siren} label={t`SOS`} onPress={() => onOpen('/sos')} />
          </ButtonRow>
          <Stack align="center">
            <LanguageChoice />
          </Stack>
        </FieldScrollView>
      </AboveKeyboard>
      {isDesktop && <RoadScene style={styles.half} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  half: { flex: 1 },
  banner: { height: 150, borderRadius: radius.card },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.lg,
    padding: space.xl,
  },
}));
