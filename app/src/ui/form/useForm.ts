import { useForm as useFormState, useStore } from '@tanstack/react-form';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { errorText, type ErrorTexts } from '../errorText';
import { FieldReader } from './FieldReader';
import { issueText } from './issueText';

/** What every field takes: spread `form.field(name)` into it. */
export interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  onSubmit?: () => void;
}

export interface FormStatus {
  submit: () => void;
  isDirty: boolean;
  isSubmitting: boolean;
  isSubmitted: boolean;
  /** Some field shows a complaint. */
  hasErrors: boolean;
  /** Why the last attempt saved nothing. What was typed stays. */
  failure: string | null;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
}

export interface FormOptions<Values, Parsed> {
  /** What the fields hold at first. Name them as the schema does, so that its complaints find them. */
  initial: Values;
  /** The contract's own schema, so that form and server agree. */
  schema: z.ZodType<Parsed>;
  /** Turns what was typed into the schema's input. */
  read?: (values: Values, fields: FieldReader<Values>) => object;
  /** Rules beyond the schema's. */
  check?: (parsed: Parsed, fields: FieldReader<Values>, changed: string[]) => void;
  /** Sentences for the schema's named complaints and the server's error codes. */
  texts?: ErrorTexts;
  /** `changed` names the values that differ from those the form opened with. */
  onSubmit: (parsed: Parsed, changed: string[], values: Values) => Promise<unknown>;
}

export function useForm<Values extends object, Parsed>(options: FormOptions<Values, Parsed>): Form<Values> {
  const [initial] = useState(options.initial);
  const [failure, setFailure] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBusy = useRef(false);

  const state = useFormState({
    defaultValues: initial,
    async onSubmit({ value }) {
      const { accepted, errors } = evaluate(options, initial, value);
      setIsSubmitted(false);
      // A complaint about something that has no field of its own is shown for the form as a whole.
      setFailure(Object.entries<string | undefined>(errors).find(([name]) => !(name in value))?.[1] ?? null);
      if (!accepted || isBusy.current) return;
      isBusy.current = true;
      try {
        await options.onSubmit(accepted.parsed, accepted.changed, value);
        setIsSubmitted(true);
      } catch (error) {
        setFailure(errorText(error, options.texts));
      } finally {
        isBusy.current = false;
      }
    },
  });
  const values = useStore(state.store, ({ values: current }) => current);
  const isSubmitting = useStore(state.store, (current) => current.isSubmitting);
  const wasTried = useStore(state.store, ({ submissionAttempts }) => submissionAttempts > 0);

  // Nobody is corrected before their first try; after it, complaints follow the typing.
  const errors: FieldReader<Values>['errors'] =
    wasTried && !isSubmitting && !isSubmitted ? evaluate(options, initial, values).errors : {};
  const submit = (): void => void state.handleSubmit();
  return {
    values,
    submit,
    failure,
    isSubmitting,
    isSubmitted,
    hasErrors: Object.keys(errors).some((name) => name in values),
    isDirty: differences(initial, values).length > 0,
    field: (name) => ({
      value: values[name],
      error: errors[name],
      onChange: (value) => state.setFieldValue(name, value as never),
      onSubmit: submit,
    }),
  };
}

const differences = (before: object, after: object): string[] =>
  Object.entries(after).flatMap(([name, value]) => (value === (before as Record<string, unknown>)[name] ? [] : name));

interface Evaluation<Values, Parsed> {
  errors: FieldReader<Values>['errors'];
  accepted?: { parsed: Parsed; changed: string[] };
}

function evaluate<Values extends object, Parsed>(
  { schema, read = (typed) => typed, check, texts }: FormOptions<Values, Parsed>,
  initial: Values,
  values: Values,
): Evaluation<Values, Parsed> {
  const fields = new FieldReader(values);
  const input = read(values, fields);
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) {
    for (const issue of result.error.issues) fields.fail(issue.path[0] as keyof Values, issueText(issue, texts));
    return { errors: fields.errors };
  }
  const changed = differences(read(initial, new FieldReader(initial)), input);
  check?.(result.data, fields, changed);
  const { errors } = fields;
  return Object.keys(errors).length > 0 ? { errors } : { errors, accepted: { parsed: result.data, changed } };
}
