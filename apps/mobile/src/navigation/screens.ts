import type { Role } from '@loadgate/shared';
import { gateRoutes } from './features/gate.routes';
import { generalRoutes } from './features/general.routes';
import { importsRoutes } from './features/imports.routes';
import { inspectionRoutes } from './features/inspection.routes';
import { masterDataRoutes } from './features/master-data.routes';
import { passesRoutes } from './features/passes.routes';
import { sheetsRoutes } from './features/sheets.routes';
import { syncRoutes } from './features/sync.routes';
import { templatesRoutes } from './features/templates.routes';
import { admits, type ScreenTable } from './screen-table';
import type { RootParams } from './types';

const stack: ScreenTable = {
  ...generalRoutes,
  ...gateRoutes,
  ...inspectionRoutes,
  ...passesRoutes,
  ...sheetsRoutes,
  ...templatesRoutes,
  ...masterDataRoutes,
  ...importsRoutes,
  ...syncRoutes,
};

/** The stacked screens that Home and the side rail link to. */
const shortcuts = [
  { name: 'Gate', icon: 'boom-gate-outline' },
  { name: 'MasterData', icon: 'truck-outline' },
  { name: 'TemplateList', icon: 'clipboard-list-outline' },
  { name: 'SheetLibrary', icon: 'book-open-variant' },
  { name: 'Kpis', icon: 'chart-bar' },
  { name: 'Tablets', icon: 'tablet' },
  { name: 'Users', icon: 'account-multiple-outline' },
  { name: 'Branches', icon: 'office-building-outline' },
] as const;

/** With no role, the screens open to someone who is not signed in. */
export const stackScreensFor = (role: Role | undefined) =>
  Object.entries(stack)
    // Object.entries forgets the type of the keys.
    .map(([name, entry]) => ({ ...entry, name: name as keyof RootParams }))
    .filter((entry) => admits(entry, role));

export const shortcutsFor = (role: Role) =>
  shortcuts.filter(({ name }) => stack[name] && admits(stack[name], role));

/** A screen's name as test ids spell it: `master-data`. */
export const testName = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();
