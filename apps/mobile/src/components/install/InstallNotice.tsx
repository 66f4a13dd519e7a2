/** A phone never erases an app's documents: only a browser has something to say here. */
export const InstallNotice = () => null;
