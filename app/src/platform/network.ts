import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(listener: (hasNetwork: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

// Our own requests tell whether the server answers, so NetInfo need not keep calling a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });
