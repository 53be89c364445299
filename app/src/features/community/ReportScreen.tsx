import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { errors } from '@garage/core/api/errors';
import {
  reportSubject,
  sendReport,
  type ReportKind,
  type ReportReason,
  type ReportSubject,
} from '@garage/core/community/reports';
import { api } from '../../platform/api';
import { newId } from '../../platform/ids';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/useForm';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/options';
import { Screen } from '../../ui/Screen';
import { ErrorNotice } from '../../ui/states';
import { toast } from '../../ui/toast';
import { communityTexts } from './texts';

const TITLES: Record<ReportKind, MessageDescriptor> = {
  message: msg`Report a message`,
  pin: msg`Report a pin`,
  profile: msg`Report a profile`,
};

const REASONS: Record<ReportReason, MessageDescriptor> = {
  spam: msg`Spam`,
  abuse: msg`Abuse or hate`,
  scam: msg`Scam`,
  unsafe: msg`False or dangerous`,
  other: msg`Something else`,
};

export function ReportScreen(): ReactNode {
  const { t } = useLingui();
  const { kind, id } = useLocalSearchParams<{ kind?: string; id?: string }>();
  const subject = reportSubject.safeParse({ kind, subjectId: id }).data;
  if (subject) return <ReportForm subject={subject} />;
  return (
    <Screen title={t`Report`} back="/community">
      <ErrorNotice error={errors.not_found()} />
    </Screen>
  );
}

function ReportForm({ subject }: { subject: ReportSubject }): ReactNode {
  const { t } = useLingui();
  const [id] = useState(newId);
  const form = useForm({
    initial: { reason: '', note: '' },
    schema: sendReport.body,
    read: (values) => ({ ...values, ...subject, id }),
    texts: communityTexts,
    async onSubmit(body) {
      await api.call(sendReport, { body });
      toast(t`Thank you. We will look at your report.`);
    },
  });
  return (
    <FormScreen form={form} title={t(TITLES[subject.kind])} back="/community" submitLabel={t`Send report`}>
      <ChoiceField label={t`What is wrong?`} options={optionsOf(REASONS)} {...form.field('reason')} />
      <TextField label={t`Details`} hint={t`Optional`} multiline {...form.field('note')} />
      <Notice
        text={t`The person is not told who reported them. To stop seeing their messages, block them on their profile.`}
      />
    </FormScreen>
  );
}
