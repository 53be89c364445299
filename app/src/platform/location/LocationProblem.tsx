import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { PermissionNotice } from '../../ui/PermissionNotice';
import type { Whereabouts } from './useLocation';

export const NO_FIX_TEXT = msg`Your position could not be found. Check that location is switched on, and try again.`;

export const staleFixText = (age: string): MessageDescriptor =>
  msg`Your position was last found ${age}. You may have moved since.`;

/** For whoever receives the position. */
export const staleFixRemark = (age: string): MessageDescriptor => msg`This is my last known position, found ${age}.`;

/** Why there is no position, if there is none. `need` says what it is wanted for. */
export function LocationProblem({ status, need }: { status: Whereabouts['status']; need: string }): ReactNode {
  const { t } = useLingui();
  if (status === 'denied') return <PermissionNotice text={need} />;
  return status === 'unavailable' && <Notice tone="warning" text={t(NO_FIX_TEXT)} />;
}
