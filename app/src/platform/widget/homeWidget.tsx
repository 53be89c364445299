// The widget on iOS. Android's stands beside it.
import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import { WIDGET_COLORS, WIDGET_LINK, WIDGET_NAME, type WidgetContent } from './content';

const FIXED = { link: WIDGET_LINK, palettes: WIDGET_COLORS };

// The extension runs this function's source on its own, so all that is not SwiftUI must arrive in the props.
function ParkingWidget(props: WidgetContent & typeof FIXED, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const colors = environment.colorScheme === 'dark' ? props.palettes.dark : props.palettes.light;
  const small = [font({ size: 12 }), foregroundStyle(colors.muted), lineLimit(1), minimumScaleFactor(0.7)];
  return (
    <VStack
      alignment="leading"
      spacing={2}
      modifiers={[containerBackground(colors.surface, 'widget'), widgetURL(props.link)]}
    >
      <HStack spacing={6}>
        <Image systemName="parkingsign.circle.fill" size={20} color={colors.accent} />
        <Text modifiers={small}>{props.caption}</Text>
        <Spacer minLength={0} />
      </HStack>
      <Spacer minLength={0} />
      <Text
        modifiers={[
          font({ size: props.isFigure ? 34 : 17, weight: 'bold' }),
          foregroundStyle(colors.accent),
          lineLimit(props.isFigure ? 1 : 2),
          minimumScaleFactor(0.4),
        ]}
      >
        {props.headline}
      </Text>
      <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.text), lineLimit(2)]}>{props.note}</Text>
      <Text modifiers={small}>{props.footer}</Text>
    </VStack>
  );
}

// iOS draws these while it loads the real lines.
const PLACEHOLDER = { ...FIXED, caption: '', headline: '', note: '', footer: '', isFigure: false };
const widget = createWidget(WIDGET_NAME, ParkingWidget, PLACEHOLDER);

export function showOnWidget(content: WidgetContent): Promise<void> {
  widget.updateSnapshot({ ...FIXED, ...content });
  return Promise.resolve();
}

/** iOS never asks: it keeps the last snapshot, also across a restart. */
export const answerWidgetWith: (read: () => Promise<WidgetContent>) => void = () => undefined;
