import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listTransfers, type Transfer } from '@garage/core/transfer/contracts';
import { useApiQuery } from '../../platform/queries';
import { useGarage } from '../garage/GarageProvider';

/** The user's recent offers. News that one was accepted starts a sync, so that the vehicle moves along with it. */
export function useTransfers(refetchInterval: number): UseQueryResult<Transfer[]> {
  const { syncSoon } = useGarage().sync;
  const transfers = useApiQuery(listTransfers, {}, { refetchInterval });
  const accepted = transfers.data?.filter(({ status }) => status === 'accepted').length;
  useEffect(() => {
    if (accepted) syncSoon();
  }, [accepted, syncSoon]);
  return transfers;
}
