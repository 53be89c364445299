import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { searchMap } from '@garage/core/map/contracts';
import { currentLanguage } from '../../platform/language';
import { ZOOMS } from '../../platform/map/areas';
import { useTownsNamed } from '../../platform/map/useTownsNamed';
import { useApiQuery } from '../../platform/queries';
import { RowGroup, Section } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { EmptyState, Loaded } from '../../ui/states';
import { space } from '../../ui/theme';
import { OsmCredit } from '../providers/sources';
import { SpotRow } from './SpotRow';
import type { Exploring } from './useExploring';

const MOST_TOWNS = 4;

interface Props {
  text: string;
  exploring: Exploring;
  onChosen: () => void;
}

/** Towns come from the device, so they are found without a connection too. */
export function SearchResults({
  text,
  exploring: { origin, location, goTo, select, reveal },
  onChosen,
}: Props): ReactNode {
  const { t } = useLingui();
  const language = currentLanguage();
  const towns = useTownsNamed(text, MOST_TOWNS).data ?? [];
  const query = useApiQuery(searchMap, { query: { lat: origin.lat, lng: origin.lng, text } }, { keepPrevious: true });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
      {towns.length > 0 && (
        <Section title={t`Towns and districts`}>
          <RowGroup>
            {towns.map((town) => (
              <ListRow
                key={`${town.lat},${town.lng}`}
                icon={MapPin}
                title={town.names[language]}
                subtitle={town.names[language === 'ka' ? 'en' : 'ka']}
                onPress={() => {
                  select(null);
                  goTo(town, ZOOMS.town);
                  onChosen();
                }}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Loaded query={query}>
        {(providers) =>
          providers.length > 0 ? (
            <Section title={t`Providers`}>
              <RowGroup>
                {providers.map((provider) => (
                  <SpotRow
                    key={provider.id}
                    spot={provider}
                    from={location.fix}
                    onPress={() => {
                      reveal(provider);
                      onChosen();
                    }}
                  />
                ))}
              </RowGroup>
              <OsmCredit providers={providers} />
            </Section>
          ) : (
            towns.length === 0 && (
              <EmptyState
                icon={SearchX}
                tone="neutral"
                title={t`Nothing found`}
                text={t`Try a town or a provider's name, in Georgian or Latin letters.`}
              />
            )
          )
        }
      </Loaded>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ results: { gap: space.lg, padding: space.lg } });
