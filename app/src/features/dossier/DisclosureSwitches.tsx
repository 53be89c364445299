import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Disclosure } from '@garage/core/dossier/schemas';
import { SwitchField } from '../../ui/form/SwitchField';
import { Card } from '../../ui/layout';

interface Props {
  value: Disclosure;
  onChange: (value: Disclosure) => void;
  disabled?: boolean;
}

export function DisclosureSwitches({ value: { showsNotes, showsCosts }, onChange, disabled }: Props): ReactNode {
  const { t } = useLingui();
  return (
    <Card gap="lg">
      <SwitchField
        label={t`Show notes`}
        hint={t`What you and earlier owners wrote under each entry`}
        value={showsNotes}
        disabled={disabled}
        onChange={(isOn) => onChange({ showsNotes: isOn, showsCosts })}
      />
      <SwitchField
        label={t`Show costs`}
        hint={t`Prices, and entries such as insurance and tax`}
        value={showsCosts}
        disabled={disabled}
        onChange={(isOn) => onChange({ showsNotes, showsCosts: isOn })}
      />
    </Card>
  );
}
