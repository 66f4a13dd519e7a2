import type { Platform } from '@loadgate/offline';
import { httpTransport, languageSchema } from '@loadgate/shared';
import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import { i18n } from '../config/i18n';
import { defaultServerAddress } from '../config/server-address';
import { noteSyncFailure } from '../device/crash-reports';
import { hasNetwork } from '../device/network-state';
import { files } from './files';
import { records, secrets } from './records';
import { openTabs } from './tabs';

async function sha256(bytes: Uint8Array): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export const appPlatform = (): Platform => ({
  records,
  secrets,
  files,
  tabs: openTabs(),
  defaultServerAddress,
  deviceLanguage: languageSchema.parse(i18n.language),
  connect: (baseUrl, language) => httpTransport({ baseUrl, language }),
  hasNetwork,
  now: Date.now,
  schedule(run, delayMs) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
  newId: randomUUID,
  randomBytes: (count) => getRandomValues(new Uint8Array(count)),
  sha256,
  noteFailure: noteSyncFailure,
});
