import { constants, setPriority } from 'node:os';
import { dirname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import sharp from 'sharp';
import { paths } from '../paths';
import { libraryImage } from './library-image';

// Whenever they compete for a core, intake and alerts come before PDFs.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
sharp.cache(false);
// A report's pictures are already shrunk side by side.
sharp.concurrency(1);

// Ends this process once it passes its memory or outlives its server. On a thread, since native code blocks this one.
const WATCHDOG = `
  const { bytes, server } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > bytes || process.ppid !== server) process.kill(process.pid, 'SIGKILL');
  }, 50);`;
const workerData = { bytes: Number(process.argv[2]) * 2 ** 20, server: process.ppid };
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData }).unref();

const FONTS = ['noto-sans', 'noto-sans-arabic'].flatMap((family) =>
  ['400Regular', '700Bold'].map((weight) =>
    dirname(paths.packageFile(`@expo-google-fonts/${family}/${weight}/index.js`)),
  ),
);
const layout = paths.asset('report.typ');
let typst: NodeCompiler | undefined;

/** An upright JPEG of at most `pixels` a side, or null for a file too damaged to decode. */
const shrinkOne = (bytes: Uint8Array, pixels: number): Promise<Uint8Array | null> =>
  sharp(bytes, { failOn: 'none', autoOrient: true })
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true, kernel: 'linear' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78, optimiseCoding: false })
    .toBuffer()
    .catch(() => null);

const tasks = {
  shrink: (images: { bytes: Uint8Array; pixels: number }[]) =>
    Promise.all(images.map(({ bytes, pixels }) => shrinkOne(bytes, pixels))),

  /** Null for a damaged file. */
  libraryImage: (bytes: Uint8Array) => libraryImage(bytes).catch(() => null),

  /** Opens the file with pdf.js, which the browser app reads it with too. */
  async checkPdf(bytes: Uint8Array): Promise<'readable' | 'locked' | 'damaged'> {
    const { getResolvedPDFJS } = await import('unpdf');
    const loading = (await getResolvedPDFJS()).getDocument({ data: new Uint8Array(bytes), verbosity: 0 });
    try {
      const pdf = await loading.promise;
      await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
      return 'readable';
    } catch (error) {
      return error instanceof Error && error.name === 'PasswordException' ? 'locked' : 'damaged';
    } finally {
      await loading.destroy();
    }
  },

  /** `tagged` adds the structure that screen readers use, which `join` cannot keep. */
  async typeset(
    report: string,
    images: [name: string, bytes: Uint8Array][],
    tagged: boolean,
  ): Promise<Uint8Array> {
    const { NodeCompiler } = await import('@myriaddreamin/typst-ts-node-compiler');
    const compiler = (typst ??= NodeCompiler.create({
      workspace: dirname(layout),
      fontArgs: [{ fontPaths: FONTS }],
    }));
    try {
      for (const [name, bytes] of images) compiler.mapShadow(paths.asset(name), Buffer.from(bytes));
      return compiler.pdf({ mainFilePath: layout, inputs: { report } }, { pdfTags: tagged });
    } finally {
      // Typst otherwise keeps every report's images and layout. What this one used mostly serves the next.
      compiler.resetShadow();
      // After the reply, which need not wait for it.
      setImmediate(() => compiler.evictCache(1));
    }
  },

  async join(parts: Uint8Array[], title: string, language: string): Promise<Uint8Array> {
    const { PDFDocument } = await import('@cantoo/pdf-lib');
    const whole = await PDFDocument.create();
    whole.setTitle(title);
    whole.setLanguage(language);
    for (const bytes of parts) {
      const part = await PDFDocument.load(bytes);
      for (const page of await whole.copyPages(part, part.getPageIndices())) whole.addPage(page);
    }
    return whole.save();
  },
};

type Tasks = typeof tasks;
export type TaskName = keyof Tasks;
export interface Task<Name extends TaskName = TaskName> {
  name: Name;
  args: Parameters<Tasks[Name]>;
}
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<Tasks[Name]>>;

async function answer({ name, args }: Task) {
  const result: unknown = await Reflect.apply(tasks[name], undefined, args);
  process.send?.({ result });
}

// A task that throws ends the process with its error, and counts like any other death.
process.on('message', (task: Task) => void answer(task));
process.send?.('ready');
