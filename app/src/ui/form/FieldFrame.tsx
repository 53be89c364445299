import type { ReactNode } from 'react';
import { AlignedLabel } from '../AlignedLabels';
import { Stack } from '../layout';
import { fontFamily, Text } from '../Text';
import { radius, space, themed } from '../theme';

export interface FieldLabels {
  label: string;
  hint?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { error?: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <AlignedLabel>
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      </AlignedLabel>
      {children}
      {error ? (
        <Text key="error" variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

export const useInputStyles = themed((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 13,
    fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
}));
