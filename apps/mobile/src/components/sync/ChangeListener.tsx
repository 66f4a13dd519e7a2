import { useLiveUpdates } from './useLiveUpdates';

/** Mounted wherever a signed-in user has no `AlertListener`, which does the same and more. */
export function ChangeListener() {
  useLiveUpdates();
  return null;
}
