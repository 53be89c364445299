import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { AnyRow } from '@garage/core/garage/tables';
import { discard } from '../../../store/garage/attention';
import { useGarage } from '../GarageProvider';

/** The record that a form was opened to fix, if any, and how to take it off the Needs attention list once saved. */
export function useRefusedRecord(): { refused: AnyRow | undefined; settle: () => Promise<void> } {
  const garage = useGarage();
  const { attention } = useLocalSearchParams<{ attention?: string }>();
  const [item] = useState(() => garage.contents.getState().attention.find(({ id }) => id === attention));
  return { refused: item?.record, settle: () => (item ? discard(garage, [item.id]) : Promise.resolve()) };
}
