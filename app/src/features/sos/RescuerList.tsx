import { useLingui } from '@lingui/react/macro';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactNode } from 'react';
import type { Position } from '@garage/core/measures/geo';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { format, joined } from '../../ui/format';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/Text';
import { spotCaption } from '../map/spots';
import { CallButton, DirectionsButton } from '../providers/contactButtons';
import { providerName } from '../providers/kinds';
import { ProviderFacts } from '../providers/ProviderFacts';
import { OsmCredit } from '../providers/sources';
import { useKeptRescuers } from './kept';
import type { Rescuers } from './useRescuers';

export function RescuerRow({ rescuer, here }: { rescuer: ProviderSummary; here: Position | null }): ReactNode {
  const name = providerName(rescuer);
  const { phone, address } = rescuer;
  return (
    <ListRow
      title={name}
      subtitle={joined(spotCaption(rescuer, here), !here && address)}
      controls={
        phone ? (
          <CallButton compact variant="dangerSoft" phone={phone} name={name} />
        ) : (
          <DirectionsButton compact to={rescuer} name={name} />
        )
      }
    >
      {phone ? (
        <Text variant="label" tabular selectable>
          {phone}
        </Text>
      ) : null}
      <ProviderFacts provider={rescuer} />
    </ListRow>
  );
}

export function RescuerList({ rescuers, isLoading, isOld, here }: Rescuers & { here: Position | null }): ReactNode {
  const { t } = useLingui();
  const when = format.dayAndTime(new Date(useKeptRescuers(({ fetchedAt }) => fetchedAt)).toISOString());
  return (
    <Section title={t`Towing and roadside help`}>
      {rescuers.length > 0 ? (
        <>
          {isOld && <Text variant="caption" color="muted">{t`Saved on this device: ${when}`}</Text>}
          <RowGroup>
            {rescuers.map((rescuer) => (
              <RescuerRow key={rescuer.id} rescuer={rescuer} here={here} />
            ))}
          </RowGroup>
          <OsmCredit providers={rescuers} />
        </>
      ) : isLoading ? (
        <Loading />
      ) : (
        <Notice
          tone="neutral"
          icon={Truck}
          title={isOld ? t`No towing list is saved on this device yet` : t`No towing services are listed yet`}
          text={t`Call 112, or send your position to someone by SMS. Neither needs the internet.`}
        />
      )}
    </Section>
  );
}
