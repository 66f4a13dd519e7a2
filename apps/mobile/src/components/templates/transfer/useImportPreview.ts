import {
  diffTemplates,
  type ImportChoice,
  type ImportProblem,
  readTemplateFile,
  type TemplateContent,
} from '@loadgate/shared';
import { useMutation } from '@tanstack/react-query';
import type { NamedFile } from '../../../device/file-content';
import { useReader } from '../../../hooks/useReader';
import { useApi } from '../../../stores';
import { withUploadFile } from '../../../device/upload-file';
import { pickTable } from '../../imports/pick-table';
import { TABLE_TIMEOUT_MS } from '../../imports/useDownload';
import { useEditorSession } from '../editor/editor-context';
import { withOwnSheets } from './own-links';
import { isJsonFile, textOf } from './json-file';

interface Reading {
  /** Null while there are problems. */
  after: TemplateContent | null;
  problems: ImportProblem[];
  notice?: string;
  rowNotices?: ImportProblem[];
  looksPrinted?: boolean;
  encodingChoices?: ImportChoice[];
}

interface TableChoices {
  removeUnlisted: boolean;
  everyRow?: boolean;
  encoding?: string;
}

const refused = (messages: string[]): Reading => ({
  after: null,
  problems: messages.map((message) => ({ row: 0, field: '', message })),
});

/** Reads a file, asking for one if none is given, and says what it would change. It changes nothing. */
export function useImportPreview() {
  const reader = useReader();
  const { t } = reader;
  const api = useApi();
  const { editor, saver } = useEditorSession();
  const current = () => editor.store.getState().content;

  /** The file gives the sections, and may give the time of a pass. The template keeps its name and what it is offered for. */
  async function accepted(
    read: Pick<TemplateContent, 'sections' | 'validMinutes'>,
    notices: string[] = [],
  ): Promise<Reading> {
    const { sections, unlinked } = await withOwnSheets(read.sections);
    const validMinutes = read.validMinutes ?? current().validMinutes;
    const notice = [...notices, unlinked && t('templates.import.unlinked')].filter(Boolean).join('\n');
    return { after: { ...current(), sections, validMinutes }, problems: [], notice };
  }

  async function readJson(file: NamedFile): Promise<Reading> {
    const read = readTemplateFile(textOf(file.bytes), reader);
    return read.errors ? refused(read.errors) : accepted(read.content);
  }

  async function readTable(file: NamedFile, query: TableChoices): Promise<Reading> {
    // The server applies the table to the saved template, so unsaved edits go there first.
    if (!(await saver.refresh())) return refused([t('templates.saveFirst')]);
    const params = { id: saver.store.getState().base.id };
    const { sections, validMinutes, problems, notices, looksPrinted, ignoredColumns, spellings } =
      await withUploadFile(file, (upload) =>
        api.templateLibrary.previewTable({
          params,
          query,
          files: { file: upload },
          timeoutMs: TABLE_TIMEOUT_MS,
        }),
      );
    const columns = ignoredColumns.join(t('answer.separator'));
    const notice = columns && t('templates.import.ignored', { columns });
    return {
      ...(sections
        ? await accepted({ sections, validMinutes }, [notice])
        : { after: null, problems, notice }),
      rowNotices: notices,
      looksPrinted,
      encodingChoices: spellings,
    };
  }

  return useMutation({
    async mutationFn({ file: given, ...choices }: TableChoices & { file?: NamedFile }) {
      const file = given ?? (await pickTable());
      if (!file) return null;
      const isTable = !isJsonFile(file);
      const reading = await (isTable ? readTable(file, choices) : readJson(file));
      const before = current();
      return {
        ...reading,
        file,
        isTable,
        choices,
        before,
        changes: reading.after ? diffTemplates(before, reading.after) : [],
      };
    },
  });
}
