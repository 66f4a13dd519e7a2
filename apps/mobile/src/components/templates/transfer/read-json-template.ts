import { patched, type Reader, readTemplateFile, sheetIdsOf } from '@loadgate/shared';
import type { NamedFile } from '../../../device/file-content';
import { device } from '../../../stores';

const textOf = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const isJsonFile = ({ name, bytes }: NamedFile) =>
  /\.json$/i.test(name) || /^\s*\{/.test(textOf(bytes.subarray(0, 100)));

/** A file from another organisation names sheets and branches that are not ours. Those links go, and `unlinked` says so. */
export async function readJsonTemplate(file: NamedFile, reader: Reader) {
  const read = readTemplateFile(textOf(file.bytes), reader);
  if (read.errors) return { errors: read.errors };

  await device().master.refresh();
  const { sheets } = device().master.store.getState();
  const { branches } = device().session.store.getState();
  const { content } = read;
  const branchIds = content.branchIds.filter((id) => branches.some((branch) => branch.id === id));
  const sections = content.sections.map((section) => ({
    ...section,
    points: section.points.map((point) =>
      point.sheetId && !sheets.get(point.sheetId) ? patched(point, { sheetId: undefined }) : point,
    ),
  }));
  return {
    content: { ...content, branchIds, sections },
    unlinked:
      branchIds.length < content.branchIds.length ||
      sheetIdsOf(sections).length < sheetIdsOf(content.sections).length,
  };
}
