import Constants from 'expo-constants';
import { Platform } from 'react-native';

const builtIn: unknown = Constants.expoConfig?.extra?.serverAddress;

/** A browser talks to the server that served it. A device's build may name one; otherwise sign-in asks. */
export const defaultServerAddress =
  Platform.OS === 'web' ? location.origin : typeof builtIn === 'string' ? builtIn : '';
