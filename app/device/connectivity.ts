import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from './connectivityTypes';

// NetInfo would probe a third party's address. The data layer probes our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watchNetwork(listener) {
    // `isConnected` is null while the state is unknown.
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS reports no network change to an app in the background.
    const stopForeground = connectivity.watchForeground((isForeground) => {
      if (isForeground) void NetInfo.refresh();
    });
    return () => {
      stopNetInfo();
      stopForeground();
    };
  },

  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
