import { create } from 'zustand';
import { watchNetwork } from './network';

/** Whether the device has a network, and whether the last request was answered. */
export const useConnection = create(() => ({ hasNetwork: true, serverAnswers: true }));

watchNetwork((hasNetwork) => useConnection.setState({ hasNetwork }));

export const useIsOnline = (): boolean => useConnection(({ hasNetwork, serverAnswers }) => hasNetwork && serverAnswers);

/** Calls back whenever the network or the server comes back. */
export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    if ((now.hasNetwork && !before.hasNetwork) || (now.serverAnswers && !before.serverAnswers)) listener();
  });
