import type { LocalizedText } from '../../types/common.types';
import { joinOrder } from './join-order';
import { mapVersions, sameValue, type Side, type Versions } from './versions';

/** One part that both sides changed, each in its own way. A side that deleted it has `undefined`. */
export interface Clash extends Record<Side, unknown> {
  key: string;
  /** Field names, item keys and languages, from the outside in. It ends at a list if both moved the same item of it. */
  path: string[];
}

export type Choices = Readonly<Record<string, Side>>;

/** Where a rule is at work, and who decides a clash there. */
export interface JoinPlace {
  path: string[];
  choose(path: string[], values: Record<Side, unknown>): Side;
}

/** How one kind of value is joined. `base` is undefined where both sides added it. */
export type JoinRule<Value> = (
  versions: Record<Side, Value> & { base: Value | undefined },
  place: JoinPlace,
) => Value;

/** Joins two people's edits. A clash takes the side that `choices` names for its key, or else `otherwise`. */
export function joinEdits<Value>(
  rule: JoinRule<Value>,
  versions: Parameters<JoinRule<Value>>[0],
  choices: Choices = {},
  otherwise: Side = 'mine',
): { joined: Value; clashes: Clash[] } {
  const clashes: Clash[] = [];
  const choose: JoinPlace['choose'] = (path, { mine, theirs }) => {
    const key = path.join('|');
    clashes.push({ key, path, mine, theirs });
    return choices[key] ?? otherwise;
  };
  return { joined: rule(versions, { path: [], choose }), clashes };
}

export const within = (place: JoinPlace, ...steps: string[]): JoinPlace => ({
  ...place,
  path: [...place.path, ...steps],
});

/** The side to take as it is, unless both changed the value differently. */
function onlyChange({ base, mine, theirs }: Versions<unknown>): Side | undefined {
  if (sameValue(theirs, base) || sameValue(theirs, mine)) return 'mine';
  return sameValue(mine, base) ? 'theirs' : undefined;
}

/** For a value that makes sense only as a whole. */
export const asWhole = <Value>(versions: Parameters<JoinRule<Value>>[0], place: JoinPlace): Value =>
  versions[onlyChange(versions) ?? place.choose(place.path, versions)];

/** Joins an object field by field. A field that `rules` does not name is joined as a whole. */
export function byField<Item extends object>(
  rules: NoInfer<{ [Field in keyof Item]?: JoinRule<NonNullable<Item[Field]>> }> = {},
): JoinRule<Item> {
  return (versions, place) => {
    const fields = Object.keys({ ...versions.theirs, ...versions.mine }) as (keyof Item & string)[];
    const entries = fields.map((field) => {
      const values = mapVersions<Item | undefined, unknown>(versions, (item) => item?.[field]);
      const side = onlyChange(values);
      // Each rule is for the type of its own field.
      const rule = (rules[field] ?? asWhole) as JoinRule<unknown>;
      const bothHaveIt = values.mine != null && values.theirs != null;
      return [field, side ? values[side] : (bothHaveIt ? rule : asWhole)(values, within(place, field))];
    });
    return Object.fromEntries(entries.filter(([, value]) => value !== undefined)) as Item;
  };
}

/** Joins each group of fields as one value, and the rest by `rule`. A clash is reported at the group's first field. */
export function withFieldGroups<Item extends object>(
  groups: NoInfer<readonly (readonly [keyof Item & string, ...(keyof Item & string)[]])[]>,
  rule: JoinRule<Item>,
): JoinRule<Item> {
  return (versions, place) => {
    let { mine, theirs } = versions;
    for (const group of groups) {
      const partOf = (item?: Item) => Object.fromEntries(group.map((field) => [field, item?.[field]]));
      if (onlyChange(mapVersions<Item | undefined, unknown>(versions, partOf))) continue;
      const [first] = group;
      const side = place.choose([...place.path, first], { mine: mine[first], theirs: theirs[first] });
      const chosen = partOf(versions[side]);
      mine = { ...mine, ...chosen };
      theirs = { ...theirs, ...chosen };
    }
    return rule({ base: versions.base, mine, theirs }, place);
  };
}

/** Two translators of one text do not clash. */
export const byLanguage: JoinRule<LocalizedText> = byField();

/** Both sides' moves, of the keys that `kept` accepts. It is a clash if both moved one key to different places. */
export function joinKeys(lists: Versions<string[]>, place: JoinPlace, kept: (key: string) => boolean) {
  const orders = {
    mine: joinOrder(lists, 'mine').filter(kept),
    theirs: joinOrder(lists, 'theirs').filter(kept),
  };
  return orders[sameValue(orders.mine, orders.theirs) ? 'mine' : place.choose(place.path, orders)];
}

/** Joins the items that share a key. One that a side deleted and the other edited is a clash, or stays if `keepEdited`. */
export function joinItems<Item>(
  items: Versions<ReadonlyMap<string, Item>>,
  rule: JoinRule<Item>,
  place: JoinPlace,
  keepEdited = false,
): Map<string, Item> {
  const joined = new Map<string, Item>();
  for (const key of new Set([...items.mine.keys(), ...items.theirs.keys()])) {
    const { base, mine, theirs } = mapVersions(items, (byKey) => byKey.get(key));
    let item = mine ?? theirs;
    if (mine !== undefined && theirs !== undefined) item = rule({ base, mine, theirs }, within(place, key));
    else if (sameValue(item, base) && base !== undefined) continue;
    else if (!keepEdited) item = asWhole({ base, mine, theirs }, within(place, key));
    if (item !== undefined) joined.set(key, item);
  }
  return joined;
}

function joinList<Item>(items: Versions<Map<string, Item>>, rule: JoinRule<Item>, place: JoinPlace) {
  const joined = joinItems(items, rule, place);
  const keys = mapVersions(items, (byKey) => [...byKey.keys()]);
  return joinKeys(keys, place, (key) => joined.has(key)).flatMap((key) => joined.get(key) ?? []);
}

/** Gives each item a key of its own, even while a form holds two with the same. */
function keyed<Item>(items: readonly Item[], keyOf: (item: Item, index: number) => string) {
  const byKey = new Map<string, Item>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    byKey.set(byKey.has(key) ? `${key}#${index}` : key, item);
  });
  return byKey;
}

/** Joins a list item by item, keeping both sides' additions, deletions and moves. */
export function byItem<Item>(
  keyOf: (item: Item) => string,
  rule: JoinRule<Item> = asWhole,
): JoinRule<Item[]> {
  return (lists, place) =>
    joinList(
      mapVersions(lists, (items = []) => keyed(items, keyOf)),
      rule,
      place,
    );
}

/**
 * Keys texts by their position in `base`. A text is an old one if it is unchanged, or else shares its wording in
 * some language, or else stands in the place of one that is missing. A new text is keyed by its wording.
 */
function keyedLike(base: readonly LocalizedText[], texts: readonly LocalizedText[]) {
  const positions: (number | undefined)[] = [];
  const taken = new Set<number>();
  const match = (find: (text: LocalizedText, index: number) => number) =>
    texts.forEach((text, index) => {
      const position = positions[index] ?? find(text, index);
      if (!base[position] || taken.has(position)) return;
      positions[index] = position;
      taken.add(position);
    });
  const firstFree = (fits: (old: LocalizedText) => boolean) =>
    base.findIndex((old, position) => !taken.has(position) && fits(old));

  match((text) => firstFree((old) => sameValue(old, text)));
  match((text) =>
    firstFree((old) => Object.entries(old).some(([tag, words]) => words && text[tag] === words)),
  );
  match((_, index) => (index === 0 ? 0 : (positions[index - 1] ?? NaN) + 1));
  return keyed(texts, (text, index) =>
    String(positions[index] ?? JSON.stringify(Object.entries(text).sort())),
  );
}

/** For a short list of texts that have no ids, such as a sheet's reasons to refuse. */
export const byText: JoinRule<LocalizedText[]> = (lists, place) =>
  joinList(
    mapVersions(lists, (texts = []) => keyedLike(lists.base ?? [], texts)),
    byLanguage,
    place,
  );
