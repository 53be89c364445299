import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { AlignedLabels } from './AlignedLabels';
import { Text } from './Text';
import { radius, space, styleFor, themed, useIsDesktop } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

const gapOf = styleFor('gap');
const aligned = styleFor('alignItems');
const justified = styleFor('justifyContent');

export function Stack({ gap = 'md', align, justify, grow, style, ...props }: StackProps): ReactNode {
  const layout = [gap !== 'none' && gapOf(space[gap]), aligned(align), justified(justify)];
  return <View style={[layout, grow && styles.grow, style]} {...props} />;
}

export function Row({ wrap, align = 'center', style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Equal columns. With `stackOnPhone`, they stand one above the other on a narrow screen. */
export function Columns({ children, stackOnPhone }: { children: ReactNode; stackOnPhone?: boolean }): ReactNode {
  const isDesktop = useIsDesktop();
  if (stackOnPhone && !isDesktop) return <Stack gap="lg">{children}</Stack>;
  const columns = Children.map(children, (child) => child && <View style={styles.grow}>{child}</View>);
  return (
    <Row align="flex-start" gap={stackOnPhone ? 'lg' : 'md'}>
      {stackOnPhone ? columns : <AlignedLabels>{columns}</AlignedLabels>}
    </Row>
  );
}

export function Card({ style, ...props }: StackProps): ReactNode {
  return <Stack style={[useThemedStyles().card, styles.padded, style]} {...props} />;
}

export const Divider = (): ReactNode => <View style={useThemedStyles().divider} />;

/** A card of rows with a line between each two. For long lists, use `List`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={useThemedStyles().card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as { key?: string }).key ?? index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap="sm">
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  padded: { padding: space.lg },
});

const useThemedStyles = themed((colors) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.line },
}));
