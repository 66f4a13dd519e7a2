import {
  checkTemplate,
  findPoint,
  joinEdits,
  type LocalizedText,
  removePoint,
  type Section,
  templatePoints,
  templateRule,
  type Versions,
} from '@loadgate/shared';

const faultCount = (sections: Section[]) => checkTemplate(sections).filter(({ blocking }) => blocking).length;

/** The join brings back a deleted point that was corrected. It goes again, unless another point now reads it. */
function withoutDeleted(joined: Section[], { base, mine }: Versions<Section[]>): Section[] {
  const deleted = templatePoints(joined).filter(({ id }) => findPoint(base, id) && !findPoint(mine, id));
  // From the end, since a point reads only earlier ones.
  const remaining = deleted.reduceRight((sections, { id }) => {
    const without = removePoint(sections, id);
    return faultCount(without) > faultCount(sections) ? sections : without;
  }, joined);
  return remaining.filter(({ id, points }) => points.length > 0 || mine.some((section) => section.id === id));
}

/** `base` is the starter as it was installed, `mine` what managers made of it, and `theirs` the starter today. */
export function joinCorrections(versions: Versions<Section[]>) {
  const content = (sections: Section[]) => ({ name: '', vehicleTypes: [], branchIds: [], sections });
  const { joined, clashes } = joinEdits(templateRule, {
    base: content(versions.base),
    mine: content(versions.mine),
    theirs: content(versions.theirs),
  });
  const sections = withoutDeleted(joined.sections, versions);
  const keptEdits = new Set<LocalizedText>();
  for (const { path } of clashes) {
    const [part, id = ''] = path;
    const name =
      part === 'points' ? findPoint(sections, id)?.label : sections.find((each) => each.id === id)?.title;
    if (name) keptEdits.add(name);
  }
  return { sections, keptEdits: [...keptEdits] };
}
