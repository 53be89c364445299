import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '../Chip';
import { Row, Stack } from '../layout';
import { TextField, type TextFieldProps } from './TextField';

const MOST_SHOWN = 40;
const simplified = (text: string): string => text.toLowerCase().replace(/[\s-]/g, '');

/** Free text, with the suggestions that match it one tap away. */
export function SuggestField({ suggestions, ...field }: TextFieldProps & { suggestions: string[] }): ReactNode {
  const typed = simplified(field.value);
  const position = (suggestion: string): number => simplified(suggestion).indexOf(typed);
  const matches = suggestions.includes(field.value)
    ? []
    : suggestions.filter((suggestion) => position(suggestion) >= 0).sort((a, b) => position(a) - position(b));

  return (
    <Stack gap="xs">
      <TextField autoCorrect={false} autoComplete="off" {...field} />
      {matches.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          <Row gap="sm">
            {matches.slice(0, MOST_SHOWN).map((match) => (
              <Chip key={match} label={match} onPress={() => field.onChange(match)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </Stack>
  );
}
