import { openTestSite } from '@loadgate/offline/testing';
import { installDevice } from '../stores/device';

/** Puts the app's stores on memory storage and the in-memory API, with a user signed in and synced. */
export const startTestDevice = (options: Parameters<typeof openTestSite>[0] = {}) =>
  openTestSite({ ...options, build: installDevice });
