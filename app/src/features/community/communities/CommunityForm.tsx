import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  communityDetails,
  createCommunity,
  getCommunity,
  updateCommunity,
  type Community,
  type CommunityDetails,
} from '@garage/core/community/communities';
import { api } from '../../../platform/api';
import { newId } from '../../../platform/ids';
import { useApiQuery } from '../../../platform/queries';
import { FormScreen } from '../../../ui/form/FormScreen';
import { TextField } from '../../../ui/form/TextField';
import { useForm, type Form } from '../../../ui/form/useForm';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Loaded } from '../../../ui/states';
import { communityTexts } from '../texts';

export function NewCommunityScreen(): ReactNode {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useForm({
    initial: { name: '', description: '' },
    schema: communityDetails,
    texts: communityTexts,
    onSubmit: (details) => api.call(createCommunity, { body: { ...details, id } }),
  });
  return (
    <FormScreen
      form={form}
      title={t`New community`}
      back="/community?tab=communities"
      submitLabel={t`Create`}
      onDone={() => router.replace(`/communities/${id}`)}
    >
      <DetailFields form={form} />
      <Notice text={t`Any driver can find a community, join it and read its chat. You will be its admin.`} />
    </FormScreen>
  );
}

export function EditCommunityScreen(): ReactNode {
  const { t } = useLingui();
  const { communityId } = useLocalSearchParams<{ communityId: string }>();
  const query = useApiQuery(getCommunity, { params: { communityId } });
  if (query.data) return <EditForm community={query.data} />;
  return (
    <Screen title={t`Edit community`} back="/community?tab=communities">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function EditForm({ community: { id, name, description } }: { community: Community }): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    initial: { name, description },
    schema: communityDetails,
    onSubmit: (body) => api.call(updateCommunity, { params: { communityId: id }, body }),
  });
  return (
    <FormScreen form={form} title={t`Edit community`} back={`/communities/${id}`}>
      <DetailFields form={form} />
    </FormScreen>
  );
}

function DetailFields({ form }: { form: Form<CommunityDetails> }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <TextField label={t`Name`} {...form.field('name')} />
      <TextField
        label={t`Description`}
        hint={t`Who is it for? Search looks here too.`}
        multiline
        {...form.field('description')}
      />
    </>
  );
}
