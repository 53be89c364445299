import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { BackHandler, useWindowDimensions } from 'react-native';
import { space, themed } from './theme';

export interface SheetProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom of its parent and, unlike a `Dialog`, leaves the rest usable. It is open while rendered. */
export function Sheet({ label, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();

  useFocusEffect(
    useCallback(() => {
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => backButton.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={height / 2}
      onClose={onClose}
      // As one accessible element, it would hide its buttons from screen readers.
      accessible={false}
      accessibilityLabel={label}
      backgroundStyle={styles.sheet}
      handleIndicatorStyle={styles.handle}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = themed((colors) => ({
  sheet: { borderRadius: 24, backgroundColor: colors.surface, boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.2)' },
  handle: { backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
