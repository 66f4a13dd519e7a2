/** The address, on our own server, of a file that scripts/media-vendor-files.mjs puts in the browser build. */
export function vendorUrl(name: string): string {
  return `${process.env.EXPO_BASE_URL ?? ''}/vendor/${name}`;
}
