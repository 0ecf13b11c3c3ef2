import type { NetworkPort } from '@smart-lock/app-core';
import { addNetworkStateListener } from 'expo-network';

let connected = true;

export const network: NetworkPort = {
  isConnected: () => connected,
  watch(listener) {
    // Not `isInternetReachable`: a server at home answers with the internet down.
    const subscription = addNetworkStateListener(({ isConnected = true }) => {
      connected = isConnected;
      listener(connected);
    });
    return () => subscription.remove();
  },
};
