import { setupI18n, type I18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Language } from '@garage/core/measures/languages';
import { messages as ka } from '../locales/ka.ts';
import { messages as ru } from '../locales/ru.ts';

// A message's id is its English text, so English needs no catalog.
const translatorOf = (locale: Language, messages: Messages): I18n =>
  setupI18n({ locale, messages: { [locale]: messages } }).setMessagesCompiler(compileMessage);

const translators = { en: translatorOf('en', {}), ka: translatorOf('ka', ka), ru: translatorOf('ru', ru) };

/** Name the result `i18n` and call `i18n._('English text with {values}', values)`: extraction looks for that. */
export const translatorFor = (language: Language): I18n => translators[language];
