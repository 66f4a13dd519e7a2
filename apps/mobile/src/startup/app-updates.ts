/** A device gets new versions as a new build. */
export function keepAppCurrent(): void {}
