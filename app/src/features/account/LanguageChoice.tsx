import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LANGUAGES, type Language } from '@garage/core/measures/languages';
import { chooseLanguage, LANGUAGE_NAMES } from '../../platform/language';
import { ChipChoice } from '../../ui/Chip';
import { toastError } from '../../ui/toast';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageChoice(): ReactNode {
  const { t, i18n } = useLingui();
  return (
    <ChipChoice
      label={t`Language`}
      options={OPTIONS}
      value={i18n.locale as Language}
      onChange={(language) => chooseLanguage(language).catch(toastError)}
    />
  );
}
