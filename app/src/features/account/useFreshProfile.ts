import { useLingui } from '@lingui/react';
import { useQuery } from '@tanstack/react-query';
import { getProfile, updateProfile } from '@garage/core/account/contracts';
import type { Language } from '@garage/core/measures/languages';
import { api } from '../../platform/api';
import { keepProfile } from '../../platform/session';

/** Keeps the cached profile current, and has mail and pushes written in the language that was last used. */
export function useFreshProfile(): void {
  const language = useLingui().i18n.locale as Language;
  useQuery({
    queryKey: [getProfile.path, language],
    async queryFn() {
      const stored = await api.call(getProfile);
      keepProfile(stored.language === language ? stored : await api.call(updateProfile, { body: { language } }));
      return null;
    },
  });
}
