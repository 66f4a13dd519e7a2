/** A page has no status bar. */
export const LightStatusBar = () => null;
