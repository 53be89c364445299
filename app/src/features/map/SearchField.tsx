import { useLingui } from '@lingui/react/macro';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAP_SEARCH_LENGTH } from '@garage/core/map/contracts';
import type { Whereabouts } from '../../platform/location/useLocation';
import { useLastArea } from '../../platform/map/areas';
import { IconButton } from '../../ui/Button';
import { Input } from '../../ui/form/TextField';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/theme';

interface Props {
  value: string;
  onChange: (value: string) => void;
  location: Whereabouts;
}

/** It asks to be used when the map has neither a position nor a last area to open on. */
export function SearchField({ value, onChange, location: { status } }: Props): ReactNode {
  const { t } = useLingui();
  const isLost = useLastArea(({ area }) => !area) && (status === 'denied' || status === 'unavailable');
  return (
    <Stack gap="sm" style={styles.frame}>
      {isLost && (
        <Notice icon={LocateOff} text={t`Your location is not available. Search for a town to see what is there.`} />
      )}
      <Input
        label={t`Search the map`}
        placeholder={t`Town or provider`}
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAP_SEARCH_LENGTH}
        value={value}
        onChange={onChange}
        suffix={
          value ? <IconButton icon={X} color="muted" label={t`Clear the search`} onPress={() => onChange('')} /> : null
        }
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: space.lg, paddingVertical: 2 } });
