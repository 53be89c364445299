import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { importOptions, type Answers } from '@garage/core/imports/options';
import type { Preview, Question } from '@garage/core/imports/preview';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldFrame } from '../../ui/form/FieldFrame';
import { SelectField } from '../../ui/form/SelectField';
import { Card, Row, Section } from '../../ui/layout';
import { FUEL_LABELS } from '../garage/labels';
import type { Review } from './useReview';

const ANSWER_LABELS: Partial<Record<string, MessageDescriptor>> = {
  dmy: msg`Day first`,
  mdy: msg`Month first`,
  ymd: msg`Year first`,
  km: msg`Kilometres`,
  mi: msg`Miles`,
  l: msg`Litres`,
  us_gal: msg`US gallons`,
  uk_gal: msg`UK gallons`,
  total: msg`Total paid`,
  unitPrice: msg`Unit price`,
  thousands: msg`Thousands`,
  decimal: msg`Decimals`,
  ...FUEL_LABELS,
} satisfies Record<Answers[Exclude<keyof Answers, 'currency'>], MessageDescriptor>;

const ORDER = Object.keys(importOptions.shape);

/** What the file leaves open. Nothing is chosen for the owner, though the figures show what the suggestions would give. */
export function Questions({
  review,
  preview: { questions, answered },
}: {
  review: Review;
  preview: Preview;
}): ReactNode {
  const { t } = useLingui();
  const suggestions = questions.flatMap(({ option, assumed }) =>
    assumed && !review.options[option] ? [[option, assumed] as const] : [],
  );
  return (
    <Section title={t`Questions`}>
      <Card gap="lg">
        {[...questions, ...answered]
          .sort((a, b) => ORDER.indexOf(a.option) - ORDER.indexOf(b.option))
          .map((question) => (
            <QuestionField key={question.option} question={question} review={review} />
          ))}
        {suggestions.length > 0 && (
          <Button
            variant="secondary"
            label={t`Use the suggested answers`}
            onPress={() => review.answer(Object.fromEntries(suggestions))}
          />
        )}
      </Card>
    </Section>
  );
}

function QuestionField({ question, review: { options, answer } }: { question: Question; review: Review }): ReactNode {
  const { t } = useLingui();
  const { option, message, choices, assumed } = question;
  // Each vehicle's own card asks where its records go.
  if (option === 'vehicles') return null;
  if (option === 'columns') {
    return (
      <FieldFrame label={message} hint={t`Check them under “Columns”.`}>
        <Row>
          <Chip
            role="checkbox"
            label={t`The columns are right`}
            selected={options.columns !== undefined}
            onPress={() => answer({ columns: options.columns ?? [] })}
          />
        </Row>
      </FieldFrame>
    );
  }

  const labelOf = (choice: string): string => {
    const label = ANSWER_LABELS[choice];
    return label ? t(label) : choice;
  };
  const suggestion = labelOf(assumed ?? '');
  const Field = option === 'currency' ? SelectField : ChoiceField;
  return (
    <Field
      label={message}
      hint={t`Suggested: ${suggestion}`}
      options={choices.map((value) => ({ value, label: labelOf(value) }))}
      value={options[option] ?? t`Choose`}
      onChange={(value) => answer({ [option]: value })}
    />
  );
}
