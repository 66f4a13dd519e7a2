import { execFileSync } from 'node:child_process';
import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { copyMediaVendorFiles } from './media-vendor-files.mjs';

const BASE = '/app';
const project = path.join(__dirname, '..');
const finished = path.join(project, 'dist/web');
// Built aside, so that a failed build never leaves half an app to be served.
const staging = path.join(project, 'dist/web-staging');

function exportApp() {
  const command = [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', staging];
  execFileSync(process.execPath, [...command, ...process.argv.slice(2)], {
    cwd: project,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', LOADGATE_WEB_BASE: BASE },
  });
}

async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(staging, 'service-worker.js'),
    globDirectory: staging,
    // Libraries' assets are exported under node_modules/.pnpm, which the defaults leave out.
    globPatterns: ['**/*', '**/.pnpm/**/*'],
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [new RegExp(`^${BASE}/`)],
    // The page has just fetched the files whose names hold their hash.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    importScripts: ['bypass-for-api.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not work offline:\n${warnings.join('\n')}`);
}

/** The server sends these as they are, to browsers that accept them. */
async function precompress() {
  const names = await readdir(staging, { recursive: true });
  const compressible = names.filter((name) => /\.(m?js|wasm|ttf|css)$/.test(name));
  await Promise.all(
    compressible.map(async (name) => {
      const file = path.join(staging, name);
      const bytes = await readFile(file);
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
      );
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
  );
}

async function buildWeb() {
  exportApp();
  await copyMediaVendorFiles(staging);
  await writeServiceWorker();
  await precompress();
  await rm(finished, { recursive: true, force: true });
  await rename(staging, finished);
}

void buildWeb();
