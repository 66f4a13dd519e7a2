export { singleTab as openTabs } from '@loadgate/offline';

/** The system never evicts an app's documents, so there is nothing to ask for. */
export const askToKeepStorage = (): void => undefined;
