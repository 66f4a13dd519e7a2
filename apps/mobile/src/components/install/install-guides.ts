import type { IconName } from '../common';

export const STEP_ICONS = {
  share: 'export-variant',
  addToHomeScreen: 'plus-box-outline',
  fileMenu: 'menu',
  addToDock: 'dock-bottom',
  browserMenu: 'dots-vertical',
  install: 'download-box-outline',
  open: 'open-in-app',
  openAndSignIn: 'login',
  ask: 'gesture-tap',
  allow: 'check-circle-outline',
  unblock: 'lock-open-outline',
} satisfies Record<string, IconName>;

export interface InstallGuide {
  steps: (keyof typeof STEP_ICONS)[];
  /** The installed app does not see what the browser has stored. */
  startsEmpty?: boolean;
  /** Nothing is installed: the browser keeps the storage once its user allows it. */
  byPermission?: boolean;
}

/** How to make storage durable in this browser. No feature tells where a browser keeps its menus, so its name must. */
export function installGuideFor({
  userAgent,
  maxTouchPoints,
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): InstallGuide {
  const saysMac = userAgent.includes('Macintosh');
  // An iPad calls itself a Mac.
  if (/iPhone|iPad/.test(userAgent) || (saysMac && maxTouchPoints > 1))
    return { steps: ['share', 'addToHomeScreen', 'openAndSignIn'], startsEmpty: true };
  if (userAgent.includes('Firefox/')) return { steps: ['ask', 'allow', 'unblock'], byPermission: true };
  if (saysMac && !userAgent.includes('Chrome/'))
    return { steps: ['fileMenu', 'addToDock', 'openAndSignIn'], startsEmpty: true };
  return { steps: ['browserMenu', 'install', 'open'] };
}
