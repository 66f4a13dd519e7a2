import { constants, setPriority } from 'node:os';
import { dirname } from 'node:path';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import sharp from 'sharp';
import workerpool from 'workerpool';
import { paths } from '../paths';

// Whenever they compete for a core, intake and alerts come before PDFs.
setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
sharp.cache(false);
// A report's pictures are already shrunk side by side.
sharp.concurrency(1);

const FONTS = ['noto-sans', 'noto-sans-arabic'].flatMap((family) =>
  ['400Regular', '700Bold'].map((weight) =>
    dirname(paths.packageFile(`@expo-google-fonts/${family}/${weight}/index.js`)),
  ),
);
const layout = paths.asset('report.typ');
const compiler = NodeCompiler.create({ workspace: dirname(layout), fontArgs: [{ fontPaths: FONTS }] });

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

  typeset(report: string, images: [name: string, bytes: Uint8Array][]): Uint8Array {
    try {
      for (const [name, bytes] of images) compiler.mapShadow(paths.asset(name), Buffer.from(bytes));
      return compiler.pdf({ mainFilePath: layout, inputs: { report } });
    } finally {
      // Typst otherwise keeps every report's images and layout. What this one used mostly serves the next.
      compiler.resetShadow();
      // After the reply, which need not wait for it.
      setImmediate(() => compiler.evictCache(1));
    }
  },
};

export type TypesetterTasks = typeof tasks;

workerpool.worker(tasks);
