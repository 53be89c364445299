import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { downloadPublicPhoto, getPublicDossier } from '@garage/core/dossier/contracts';
import { api } from '../../platform/api';
import { useShownFile } from '../../platform/files/useShownFile';
import { useApiQuery } from '../../platform/queries';
import { IconTile } from '../../ui/Icon';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { radius } from '../../ui/theme';
import { DossierView } from './view/DossierView';

const TEXTS = { not_found: msg`This link was revoked, or the vehicle has a new owner. Ask the seller for a new link.` };

/** What a buyer sees at a public link, with or without an account. */
export function PublicDossierScreen(): ReactNode {
  const { t } = useLingui();
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useApiQuery(getPublicDossier, { params: { token } });
  const { data: uri } = useShownFile(query.data?.hasPhoto ? token : null, 'photo', () =>
    api.download(downloadPublicPhoto, { params: { token } }),
  );
  const photo = uri ? (
    <Image aria-hidden source={{ uri }} style={styles.photo} />
  ) : (
    <IconTile icon={CarFront} size={64} />
  );

  return (
    <Screen title={t`History dossier`} subtitle="Garage Roadside" back="/" width="wide" scroll={false}>
      <Loaded query={query} texts={TEXTS}>
        {(dossier) => <DossierView dossier={dossier} photo={photo} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { width: 112, height: 80, borderRadius: radius.control } });
