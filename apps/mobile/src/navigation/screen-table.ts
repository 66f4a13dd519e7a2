import type { Role } from '@loadgate/shared';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';
import type { RootParams } from './types';

export interface ScreenEntry {
  /** In a browser, after `/app/`. `:name` takes a param; the others go in the query. */
  path: string;
  /** `anyone` includes someone who is not signed in. */
  roles: readonly Role[] | 'anyone';
  /** Called when the screen is first shown, so that starting the app runs none of its code. */
  load: () => FunctionComponent<never>;
  options?: NativeStackNavigationOptions;
}

/** A feature's screens. One that is left out can be named in links, but not opened. */
export type ScreenTable = Partial<Record<keyof RootParams, ScreenEntry>>;

// Each screen declares the props of its own route, which is what the navigator passes.
export const componentLoader = (load: ScreenEntry['load']) => load as () => FunctionComponent;

export const admits = ({ roles }: ScreenEntry, role: Role | undefined) =>
  roles === 'anyone' || (!!role && roles.includes(role));
