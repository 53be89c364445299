import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { SheetProps } from './Sheet';
import { space, themed, useIsDesktop } from './theme';

const FOCUS_FRAME = { display: 'flex', minHeight: 0, outline: 0 };

export function Sheet({ label, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const frame = useRef<HTMLElement>(null);
  useEffect(() => frame.current?.focus({ preventScroll: true }), [label]);

  return (
    <View style={[styles.sheet, useIsDesktop() ? styles.floating : styles.docked]}>
      <section
        ref={frame}
        tabIndex={-1}
        aria-label={label}
        onKeyDown={({ key }) => key === 'Escape' && onClose()}
        style={FOCUS_FRAME}
      >
        <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      </section>
    </View>
  );
}

const useStyles = themed((colors) => ({
  sheet: {
    position: 'absolute',
    maxHeight: '70%',
    backgroundColor: colors.surface,
    boxShadow: '0 0 16px rgba(0, 0, 0, 0.22)',
  },
  docked: { left: 0, right: 0, bottom: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  floating: { left: space.lg, bottom: space.xl, width: 380, borderRadius: 24 },
  content: { gap: space.md, padding: space.lg },
}));
