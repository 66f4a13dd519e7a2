import { dequal } from 'dequal';

const isTypable = (value: unknown) => value == null || typeof value === 'string' || typeof value === 'number';
const entriesOf = (value: unknown) => new Map<string, unknown>(Object.entries(value ?? {}));
const isChosen = (key: string) => key === 'type' || key === 'kind';

/** The path of the one text or number in which two values differ, as after a keystroke. Undefined after any other edit. */
export function typedPath(before: unknown, after: unknown): string | undefined {
  if (isTypable(before) && isTypable(after)) return '';
  const [old, now] = [entriesOf(before), entriesOf(after)];
  if (Array.isArray(before ?? after) && old.size !== now.size) return undefined;
  const [key, other] = [...new Set([...old.keys(), ...now.keys()])].filter(
    (name) => !dequal(old.get(name), now.get(name)),
  );
  if (key === undefined || other !== undefined || isChosen(key)) return undefined;
  const rest = typedPath(old.get(key), now.get(key));
  return rest === undefined ? undefined : `${key}.${rest}`;
}
