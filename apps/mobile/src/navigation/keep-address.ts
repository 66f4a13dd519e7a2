/** A device has no address bar. See the web twin. */
export const keepAddress = {};
