/** A device runs code that was compiled with the app, and has nothing to rehearse. */
export const Rehearsal = () => null;
