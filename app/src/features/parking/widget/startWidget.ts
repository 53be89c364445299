import { i18n } from '@lingui/core';
import { loadLanguage } from '../../../platform/language';
import type { WidgetContent } from '../../../platform/widget/content';
import { answerWidgetWith, showOnWidget } from '../../../platform/widget/homeWidget';
import { readPin, useSavedPin } from '../../../store/parking/savedPin';
import { widgetContentOf } from './widgetContent';

async function currentContent(): Promise<WidgetContent> {
  // With the app closed, no screen has loaded the language.
  if (!i18n.locale) await loadLanguage();
  return widgetContentOf(await readPin());
}

const redraw = (): void => void currentContent().then(showOnWidget).catch(console.error);

/** Keeps the home-screen widget in step with the pin and the language, whose loading draws it at each start. */
export function startWidget(): void {
  answerWidgetWith(currentContent);
  useSavedPin.subscribe(redraw);
  i18n.on('change', redraw);
}
