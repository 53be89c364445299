import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { DossierEntry } from '@garage/core/dossier/schemas';
import type { IconType } from '../../../ui/Icon';
import type { Tone } from '../../../ui/theme';
import { KINDS } from '../../garage/kinds';

export const ENTRY_KINDS: Record<DossierEntry['kind'], { one: MessageDescriptor; icon: IconType }> = {
  service: KINDS.serviceRecords,
  part: KINDS.parts,
  modification: KINDS.modifications,
  cost: KINDS.costs,
  added: { one: msg`Added to Garage Roadside`, icon: Flag },
  transfer: { one: msg`Handed to a new owner`, icon: KeyRound },
};

export const SOURCES: Record<DossierEntry['source'], { label: MessageDescriptor; tone: Tone }> = {
  owner: { label: msg`Entered by the owner`, tone: 'neutral' },
  previous_owner: { label: msg`Entered by a previous owner`, tone: 'neutral' },
  import: { label: msg`Imported from a file`, tone: 'neutral' },
  workshop: { label: msg`Confirmed by workshop`, tone: 'success' },
  workshop_edited: { label: msg`From a workshop, then changed by an owner`, tone: 'warning' },
  server: { label: msg`Recorded by Garage Roadside`, tone: 'accent' },
  unsent: { label: msg`Not synced yet`, tone: 'warning' },
};
