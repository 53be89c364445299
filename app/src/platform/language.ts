import './intl';
import { i18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { getLocales } from 'expo-localization';
import { LANGUAGES, type Language } from '@garage/core/measures/languages';
import { remembered } from './remembered';

/** Each in itself, so that anyone can find their own. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', ka: 'ქართული', ru: 'Русский' };

/** date-fns abbreviates Russian weekdays to three letters, where Russians write two. */
function withShortWeekdays(locale: Locale): Locale {
  const day: Locale['localize']['day'] = (value, options) =>
    locale.localize.day(value, options?.width === 'abbreviated' ? { ...options, width: 'short' } : options);
  return { ...locale, localize: { ...locale.localize, day } };
}

// English stands in the source, and the others are fetched only when chosen.
const LOADERS: Record<Language, () => Promise<[{ messages: Messages }, Locale]>> = {
  en: () => Promise.resolve([{ messages: {} }, enUS]),
  ka: () => Promise.all([import('../locales/ka'), import('date-fns/locale/ka').then(({ ka }) => ka)]),
  ru: () =>
    Promise.all([import('../locales/ru'), import('date-fns/locale/ru').then(({ ru }) => withShortWeekdays(ru))]),
};

const choice = remembered<{ language: Language | null }>('device', 'language', { language: null });

const deviceLanguage = (): Language =>
  getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en';

export const currentLanguage = (): Language => choice.getState().language ?? deviceLanguage();

// Lingui would parse an English message anew each time that it is shown.
const compiled = new Map<string, ReturnType<typeof compileMessage>>();

function compileOnce(message: string): ReturnType<typeof compileMessage> {
  const parts = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, parts);
  return parts;
}

export async function loadLanguage(language = currentLanguage()): Promise<void> {
  const [{ messages }, locale] = await LOADERS[language]();
  setDefaultOptions({ locale });
  i18n.setMessagesCompiler(compileOnce).loadAndActivate({ locale: language, messages });
}

export async function chooseLanguage(language: Language): Promise<void> {
  await loadLanguage(language);
  choice.setState({ language });
}
