import {
  type LocalizedText,
  nameKey,
  newPoint,
  newSection,
  type Point,
  type Section,
  type TemplatePlace,
  templatePlaces,
} from '@loadgate/shared';

const idsOf = (items: readonly { id: string }[]) => items.map(({ id }) => id);

/** What makes two titles or labels the same: a closing full stop or colon does not count. */
export const wordingKey = (text: string) => nameKey(text).replace(/ ?[.:]$/, '');
const keysOf = (text: LocalizedText) => [...new Set(Object.values(text).map(wordingKey))].filter(Boolean);

/** A template's sections while the rows of a table are laid over them. */
export class TableDraft {
  private readonly sections: Map<string, Section>;
  private readonly sectionIdsByTitle = new Map<string, string>();
  private readonly oldPlaces = new Map<string, Required<TemplatePlace>>();
  private readonly oldPlacesByLabel = new Map<string, Required<TemplatePlace>[]>();
  /** The table's own points, by section, both in the table's order. */
  private readonly listed = new Map<string, Map<string, Point>>();

  /** `taken` holds the ids that rows name outright, which no other row may find by label. */
  constructor(
    private readonly original: readonly Section[],
    private readonly taken: Set<string>,
  ) {
    this.sections = new Map(original.map((section) => [section.id, section]));
    for (const { section, point } of templatePlaces(original)) {
      if (!point) {
        this.learnTitle(section);
        continue;
      }
      this.oldPlaces.set(point.id, { section, point });
      for (const key of keysOf(point.label)) {
        const namesakes = this.oldPlacesByLabel.get(key) ?? [];
        namesakes.push({ section, point });
        this.oldPlacesByLabel.set(key, namesakes);
      }
    }
  }

  private learnTitle({ id, title }: Section) {
    for (const key of keysOf(title))
      if (!this.sectionIdsByTitle.has(key)) this.sectionIdsByTitle.set(key, id);
  }

  /** By id, else by title in any language, else a new one. */
  findSection(id: string, titles: string[]): Section {
    const known = id || titles.map((title) => this.sectionIdsByTitle.get(wordingKey(title))).find(Boolean);
    return known ? (this.sections.get(known) ?? newSection({ id: known })) : newSection();
  }

  /** By id, else by label: in this section if one is given, so that "Tyres" under two headings stays two points. */
  findPoint(
    id: string,
    labels: string[],
    sectionId: string | undefined,
  ): { point: Point; section?: Section } {
    if (id) return this.oldPlaces.get(id) ?? { point: newPoint({ id }) };
    const place = labels
      .flatMap((label) => this.oldPlacesByLabel.get(wordingKey(label)) ?? [])
      .find(({ section, point }) => !this.taken.has(point.id) && (sectionId ?? section.id) === section.id);
    return place ?? { point: newPoint() };
  }

  put(section: Section, point: Point | undefined) {
    this.sections.set(section.id, section);
    this.learnTitle(section);
    const points = this.listed.get(section.id) ?? new Map<string, Point>();
    this.listed.set(section.id, points);
    if (!point) return;
    points.set(point.id, point);
    this.taken.add(point.id);
  }

  /** In the table's order. What the table leaves out stays behind its old neighbour, unless it is to go. */
  result(removeUnlisted: boolean): Section[] {
    const kept = (items: readonly { id: string }[]) => (removeUnlisted ? [] : idsOf(items));
    return weaveIds([...this.listed.keys()], kept(this.original)).flatMap((id) => {
      const section = this.sections.get(id);
      const listed = this.listed.get(id) ?? new Map<string, Point>();
      const stayed =
        section?.points.filter((point) => listed.has(point.id) || !this.taken.has(point.id)) ?? [];
      const points = weaveIds([...listed.keys()], kept(stayed)).flatMap(
        (pointId) => listed.get(pointId) ?? this.oldPlaces.get(pointId)?.point ?? [],
      );
      return section ? { ...section, points } : [];
    });
  }
}

/** `order`, with each id that only `others` has placed after its predecessor there. */
function weaveIds(order: readonly string[], others: readonly string[]): string[] {
  const known = new Set(order);
  const followers = new Map<string | null, string[]>([[null, []]]);
  let anchor: string | null = null;
  for (const id of others) {
    if (known.has(id)) followers.set((anchor = id), []);
    else followers.get(anchor)?.push(id);
  }
  return [...(followers.get(null) ?? []), ...order.flatMap((id) => [id, ...(followers.get(id) ?? [])])];
}
