import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { CURRENCIES, toMajor, toMinor } from '@garage/core/measures/money';
import { readNumber } from '@garage/core/measures/typedNumber';
import { Chip } from '../Chip';
import { format } from '../format';
import { Row, Stack } from '../layout';
import { TOUCH_TARGET } from '../theme';
import { loneSeparatorIn } from './FieldReader';
import { Select } from './SelectField';
import { NumberField, type TextFieldProps } from './TextField';
import type { FieldBinding } from './useForm';

const CURRENCY_OPTIONS = CURRENCIES.map((code) => ({ value: code, label: code }));
const CURRENCY_BUTTON = { minHeight: TOUCH_TARGET };

/** An amount with its currency. An amount such as `1,250`, which could mean two things, offers both. */
export function MoneyField({ currency, ...amount }: TextFieldProps & { currency: FieldBinding<string> }): ReactNode {
  const { t } = useLingui();
  const read = readNumber(amount.value, loneSeparatorIn(currency.value));
  const meanings =
    read.kind === 'ambiguous' ? [read.asThousands, read.asDecimal].map((value) => toMinor(value, currency.value)) : [];
  return (
    <Stack gap="none">
      <NumberField
        {...amount}
        suffix={<Select label={t`Currency`} options={CURRENCY_OPTIONS} style={CURRENCY_BUTTON} {...currency} />}
      />
      <Row gap="sm" wrap>
        {meanings.map((minor) => (
          <Chip
            key={minor}
            label={format.money(minor, currency.value)}
            onPress={() => amount.onChange(String(toMajor(minor, currency.value)))}
          />
        ))}
      </Row>
    </Stack>
  );
}
