import type { I18n } from '@lingui/core';
import { answers, type Answers, type DateOrder, type ImportOptions } from '@garage/core/imports/options';
import type { Problem, Question, TablePreview } from '@garage/core/imports/preview';
import { CURRENCIES } from '@garage/core/measures/money';
import { dateOrderOf } from '../cells/dates.ts';

export type Place = Pick<Problem, 'sheet' | 'line'>;

interface Doubt<Value> {
  message: string;
  assumed: Value;
  choices?: Value[];
}

/** What reading one file has turned up besides its records: questions, doubts and the columns' roles. */
export class Reading {
  readonly i18n: I18n;
  readonly options: ImportOptions;
  readonly problems: Problem[] = [];
  readonly tables: TablePreview[] = [];
  readonly questions = new Map<Question['option'], Question>();
  rowsRead = 0;
  dateOrder: DateOrder = 'dmy';

  constructor(i18n: I18n, options: ImportOptions) {
    this.i18n = i18n;
    this.options = options;
  }

  /** The owner's answer to what the file leaves open, or until there is one, an assumption. Each is asked once. */
  answer<Option extends keyof Answers>(option: Option, describe: () => Doubt<Answers[Option]>): Answers[Option] {
    let question = this.questions.get(option);
    if (!question) {
      const schema = answers.shape[option];
      question = { option, choices: 'options' in schema ? schema.options : CURRENCIES, ...describe() };
      this.questions.set(option, question);
    }
    return (this.options[option] ?? question.assumed) as Answers[Option];
  }

  /** Asks for something that is not a choice among a few. */
  ask(option: 'columns' | 'vehicles', message: string): void {
    if (!this.questions.has(option)) this.questions.set(option, { option, message, choices: [], assumed: null });
  }

  doubt(place: Place, reason: string): void {
    this.#note(place, reason, false);
  }

  skip(place: Place, reason: string): void {
    this.#note(place, reason, true);
  }

  settleDateOrder(dates: string[], usual: DateOrder = 'dmy'): void {
    const { i18n } = this;
    const { likeliest, doubt } = dateOrderOf(dates, usual);
    this.dateOrder = likeliest;
    if (!doubt) return;
    const { choices, example } = doubt;
    const message = i18n._('In dates such as {example}, which comes first: the day or the month?', { example });
    this.dateOrder = this.answer('dateOrder', () => ({ message, choices, assumed: likeliest }));
  }

  #note({ sheet, line }: Place, reason: string, skipped: boolean): void {
    const { i18n } = this;
    this.problems.push({
      sheet,
      line,
      skipped,
      message: i18n._('Line {line}: {reason}', { line: String(line), reason }),
    });
  }
}
