import { patched, sheetIdsOf, type Section, type TemplateContent } from '@loadgate/shared';
import { device } from '../../../stores';

/** A file from another organisation names sheets that are not ours. Those links go, and `unlinked` says so. */
export async function withOwnSheets(read: readonly Section[]) {
  await device().master.refresh();
  const { sheets } = device().master.store.getState();
  const sections = read.map((section) => ({
    ...section,
    points: section.points.map((point) =>
      point.sheetId && !sheets.get(point.sheetId) ? patched(point, { sheetId: undefined }) : point,
    ),
  }));
  return { sections, unlinked: sheetIdsOf(sections).length < sheetIdsOf(read).length };
}

/** The same for a whole template, and so for its branches and products too. */
export async function withOwnLinks(read: TemplateContent) {
  const { sections, unlinked } = await withOwnSheets(read.sections);
  const { branches } = device().session.store.getState();
  const branchIds = read.branchIds.filter((id) => branches.some((branch) => branch.id === id));
  const { products } = device().master.store.getState();
  const productIds = read.productIds?.filter((id) => products.get(id));
  return {
    content: { ...read, branchIds, productIds, sections },
    unlinked:
      unlinked || branchIds.length < read.branchIds.length || productIds?.length !== read.productIds?.length,
  };
}
