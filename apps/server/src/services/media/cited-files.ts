import { z } from 'zod';
import { StartupError } from '../../startup-error';
import { faultOf, type FileFault, type FileSource, type KnownFile, libraryFile } from './verify-file';

/** A file that a row of the database cites. */
interface CitedFile extends KnownFile {
  /** What it is, for the operator. */
  label: string;
  inspectionId?: string;
  /** Whether the database already takes it for lost. */
  markedLost?: boolean;
  /** A PDF that was made again serves in place of the first. */
  substitute?: KnownFile;
}

export interface CheckedFile extends CitedFile {
  fault: FileFault | undefined;
}

/** The rows of a table as lines of JSON, from the database or from a backup. */
export type TableReader = (table: string) => AsyncIterable<string>;

// A backup of an earlier release lacks the later columns.
const text = z.string().nullable().default(null);
const flag = z.boolean().default(false);

const photoOrSignature = z
  .object({
    inspection_id: z.string(),
    kind: z.string(),
    sha256: text,
    annotated_sha256: text,
    original_path: text,
    annotated_path: text,
    original_lost: flag,
    annotated_lost: flag,
  })
  .transform((row) => {
    const owner = { label: `${row.kind} of report ${row.inspection_id}`, inspectionId: row.inspection_id };
    return [
      { path: row.original_path, sha256: row.sha256, markedLost: row.original_lost },
      { path: row.annotated_path, sha256: row.annotated_sha256, markedLost: row.annotated_lost },
    ].flatMap(({ path, ...file }) => (path ? [{ path, ...file, ...owner }] : []));
  });

const reportPdf = z
  .object({
    inspection_id: z.string(),
    pdf_path: text,
    pdf_sha256: text,
    pdf_remade_at: text,
    remade_pdf_path: text,
    remade_pdf_sha256: text,
  })
  .transform(({ pdf_path: path, remade_pdf_path: remadePath, ...row }) => {
    if (!path) return [];
    return [
      {
        path,
        sha256: row.pdf_sha256,
        label: `PDF of report ${row.inspection_id}`,
        inspectionId: row.inspection_id,
        markedLost: row.pdf_remade_at !== null,
        substitute: remadePath ? { path: remadePath, sha256: row.remade_pdf_sha256 } : undefined,
      },
    ];
  });

const sheetFiles = z
  .object({ sheet_id: z.string(), content: z.object({ mediaPaths: z.array(z.string()) }) })
  .transform(({ sheet_id, content }) =>
    content.mediaPaths.map((path) => ({ ...libraryFile(path), label: `file of sheet ${sheet_id}` })),
  );

const scansOf = (holder: string) =>
  z
    .object({ id: z.string(), documents: z.array(z.object({ scanPath: text })) })
    .transform(({ id, documents }) =>
      documents.flatMap(({ scanPath }) =>
        scanPath ? [{ ...libraryFile(scanPath), label: `document scan of ${holder} ${id}` }] : [],
      ),
    );

/** Every table that cites files, and how to read them from a row. A sheet's revisions include its current one. */
const CITING_TABLES: Record<string, z.ZodType<CitedFile[]>> = {
  inspection_files: photoOrSignature,
  report_states: reportPdf,
  sheet_revisions: sheetFiles,
  carriers: scansOf('carrier'),
  vehicles: scansOf('vehicle'),
  drivers: scansOf('driver'),
};

const FILES_A_STEP = 1000;

async function* citedFiles(readTable: TableReader): AsyncGenerator<CitedFile> {
  // Only sheet files and scans can be cited twice.
  const sharedPaths = new Set<string>();
  for (const [table, rowSchema] of Object.entries(CITING_TABLES)) {
    for await (const line of readTable(table)) {
      for (const file of rowSchema.parse(JSON.parse(line))) {
        if (sharedPaths.has(file.path)) continue;
        if (!file.inspectionId) sharedPaths.add(file.path);
        yield file;
      }
    }
  }
}

/** Reads every file that the tables cite, and changes nothing. */
export async function* checkCitedFiles(
  readTable: TableReader,
  source: FileSource,
  progress: (step: string) => void,
): AsyncGenerator<CheckedFile> {
  let count = 0;
  for await (const file of citedFiles(readTable)) {
    if (count++ % FILES_A_STEP === 0) progress(`Checking media, from file ${count}`);
    const fault = await faultOf(source, file).catch(failedToRead(file.path));
    const substituted = fault && file.substitute && !(await faultOf(source, file.substitute));
    yield { ...file, fault: substituted ? undefined : fault };
  }
}

export const describeFault = ({ fault, path, label }: CheckedFile) => `${fault} ${path} (${label})`;

/** For a command: stops it with the file's name in place of a stack. */
export const failedToRead = (path: string) => (error: unknown) =>
  Promise.reject(new StartupError(`Stopped, since the media store could not give ${path}: ${String(error)}`));
