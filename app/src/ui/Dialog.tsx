import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { AboveKeyboard } from './keyboard';
import { Row } from './layout';
import { Text } from './Text';
import { space, themed, useIsDesktop } from './theme';
import { useTurnToPresent } from './useTurnToPresent';

/** What may open over a dialog. iOS presents a modal over another only from inside it. */
export const OverDialogs = createContext<ReactNode>(null);

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet on a phone and a centred panel on a desktop. It is open for as long as it is rendered. */
export function Dialog({ title, onClose, children }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const insets = useSafeAreaInsets();
  if (!useTurnToPresent()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <AboveKeyboard>
        <View style={[styles.stage, { paddingTop: insets.top }, isDesktop && styles.centred]}>
          <View aria-hidden style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          <View style={[styles.panel, isDesktop ? styles.floating : { paddingBottom: insets.bottom }]}>
            <Row style={styles.header}>
              <Text variant="heading" role="heading" aria-level={2} grow>
                {title}
              </Text>
              <IconButton icon={X} label={t`Close`} onPress={onClose} />
            </Row>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          </View>
        </View>
      </AboveKeyboard>
      {use(OverDialogs)}
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: { maxHeight: '88%', backgroundColor: colors.background, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  floating: { width: 480, borderRadius: 24, borderWidth: 1, borderColor: colors.line },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
}));
