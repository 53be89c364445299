import { i18n } from '@lingui/core';

// Screen readers choose their voice by the page's language.
i18n.on('change', () => {
  document.documentElement.lang = i18n.locale;
});
