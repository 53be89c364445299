import type { JSX } from 'react';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { WIDGET_COLORS, WIDGET_LINK, WIDGET_NAME, type WidgetContent } from './content';

function layout({ caption, headline, note, footer, isFigure }: WidgetContent, scheme: 'light' | 'dark'): JSX.Element {
  const colors = WIDGET_COLORS[scheme];
  const small = { fontSize: 12, color: colors.muted };
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_LINK }}
      // The launcher gets a picture, which a screen reader cannot read.
      accessibilityLabel={[caption, headline, note, footer].filter(Boolean).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 12,
        borderRadius: 20,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: 6 }}>
        <FlexWidget
          style={{
            width: 22,
            height: 22,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: 11,
            backgroundColor: colors.accent,
          }}
        >
          <TextWidget
            text="P"
            allowFontScaling={false}
            style={{ fontSize: 13, fontWeight: 'bold', color: colors.surface }}
          />
        </FlexWidget>
        <TextWidget text={caption} maxLines={1} truncate="END" style={small} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent' }}>
        <TextWidget
          text={headline}
          maxLines={2}
          truncate="END"
          style={{ fontSize: isFigure && headline.length <= 8 ? 28 : 16, fontWeight: 'bold', color: colors.accent }}
        />
        {note !== '' && (
          <TextWidget text={note} maxLines={2} truncate="END" style={{ fontSize: 13, color: colors.text }} />
        )}
        {footer !== '' && <TextWidget text={footer} maxLines={1} truncate="END" style={small} />}
      </FlexWidget>
    </FlexWidget>
  );
}

const inBothSchemes = (content: WidgetContent): WidgetRepresentation => ({
  light: layout(content, 'light'),
  dark: layout(content, 'dark'),
});

export const showOnWidget = (content: WidgetContent): Promise<void> =>
  requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => inBothSchemes(content) });

/** When a widget is added or resized, or the phone restarts, Android runs the app's code with no screen and asks. */
export function answerWidgetWith(read: () => Promise<WidgetContent>): void {
  registerWidgetTaskHandler(async ({ renderWidget }) => renderWidget(inBothSchemes(await read())));
}
