import NetInfo from '@react-native-community/netinfo';

// NetInfo's own check would call a third party, and is fooled by portals. The device asks our API instead.
// Whatever uses NetInfo imports this first, since a check that has started goes on under its old settings.
NetInfo.configure({ reachabilityShouldRun: () => false });

let last: string | undefined;

/** False until the system has said otherwise. */
export const hasNetwork = () => last !== undefined && last !== 'none';

/** Calls back when the device moves to another network, or to none. */
export function onNetworkChange(changed: () => void): void {
  NetInfo.addEventListener(({ type, isConnected }) => {
    const network = isConnected ? type : 'none';
    const before = last;
    last = network;
    if (before !== undefined && network !== before) changed();
  });
}
