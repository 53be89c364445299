import { i18n, type MessageDescriptor } from '@lingui/core';
import type { Option } from './Chip';

/** Choices from a table of labels: all of them, or only `values`. */
export const optionsOf = <Value extends string>(
  labels: Record<Value, MessageDescriptor>,
  values: readonly NoInfer<Value>[] = Object.keys(labels) as Value[],
): Option<Value>[] => values.map((value) => ({ value, label: i18n._(labels[value]) }));
