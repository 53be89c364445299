import { t } from '@lingui/core/macro';
import type { ParkingPin } from '@garage/core/parking/pin';
import type { WidgetContent } from '../../../platform/widget/content';
import { format, joined } from '../../../ui/format';

/** The widget is drawn only when something changes, so it names the time of parking and not how long ago that was. */
export function widgetContentOf(pin: ParkingPin | null): WidgetContent {
  if (!pin) {
    return {
      caption: t`Find my car`,
      headline: t`Save parking`,
      note: t`Tap to save your spot.`,
      footer: '',
      isFigure: false,
    };
  }
  const place = joined(pin.floor, pin.spot);
  return {
    caption: joined(pin.floor && t`Floor`, pin.spot && t`Spot`) || t`Find my car`,
    headline: place || t`Your car is parked`,
    note: pin.note,
    footer: format.dayAndTime(pin.savedAt),
    isFigure: place !== '',
  };
}
