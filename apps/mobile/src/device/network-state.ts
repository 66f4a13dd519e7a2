import NetInfo from '@react-native-community/netinfo';

// NetInfo's own check would call a third party, and is fooled by portals. The device asks our API instead.
// Whatever uses NetInfo imports this first, since a check that has started goes on under its old settings.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back when the device moves to another network, or to none. */
export function onNetworkChange(changed: () => void): void {
  let last: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : 'none';
    if (last !== undefined && network !== last) changed();
    last = network;
  });
}
