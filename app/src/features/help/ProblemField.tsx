import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { HELP_TYPES, type HelpType } from '@garage/core/help/contracts';
import { FieldFrame } from '../../ui/form/FieldFrame';
import type { FieldBinding } from '../../ui/form/useForm';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PROBLEMS } from './problems';

/** Tiles large enough for cold or shaking hands. */
export function ProblemField({ value, onChange, error }: FieldBinding<HelpType | null>): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const label = t`What is wrong?`;
  return (
    <FieldFrame label={label} error={error && t`Choose what is wrong.`}>
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch" wrap>
        {HELP_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.chosen]}
          >
            <Icon icon={PROBLEMS[type].icon} size={30} color={type === value ? 'onAccent' : 'accent'} />
            <Text variant="strong" align="center" color={type === value ? 'onAccent' : 'text'}>
              {t(PROBLEMS[type].label)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 92,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
