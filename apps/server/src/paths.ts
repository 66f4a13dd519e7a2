import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

// This module sits one folder below the server's root, both as source (src/) and inside the bundle (dist/).
const fromRoot = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const isSource = import.meta.url.endsWith('.ts');

/** Every file that the server reads from its own installation. Nothing else may use `import.meta.url`. */
export const paths = {
  migrations: fromRoot('migrations'),
  /** A package carries its own copy; a checkout uses the app's build. */
  webApp: existsSync(fromRoot('web')) ? fromRoot('web') : fromRoot('../mobile/dist/web'),
  /** Fonts, layouts and other files kept under the server's `assets` folder. */
  asset: (name: string) => fromRoot(`assets/${name}`),
  packageFile: (specifier: string) => createRequire(import.meta.url).resolve(specifier),
  /** A worker thread's entry, named by its path under `src` without the extension. */
  worker: (name: string) => fromRoot(isSource ? `src/${name}.ts` : `dist/${name.split('/').at(-1)}.js`),
};
