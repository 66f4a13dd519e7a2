import type { Template, TemplateContent } from '@loadgate/shared';
import { device } from '../../../stores';

/** Edits that the server does not have yet, with the copy that they started from. */
export interface UnsentEdits {
  base: Template;
  content: TemplateContent;
  /** Sent without an answer: the server may or may not hold it. */
  unanswered: TemplateContent | null;
}

export interface UnsentShelf {
  read(): Promise<UnsentEdits | null>;
  keep(edits: UnsentEdits): Promise<void>;
  clear(): Promise<void>;
}

const prefixOf = (userId: string) => `template-edits/${userId}/`;

export function unsentShelf(userId: string, templateId: string): UnsentShelf {
  const { records } = device();
  const key = prefixOf(userId) + templateId;
  return {
    // Only `keep` writes under this key.
    read: async () => JSON.parse((await records.get(key)) ?? 'null') as UnsentEdits | null,
    keep: (edits) => records.set(key, JSON.stringify(edits)),
    clear: () => records.remove(key),
  };
}

export async function unsentTemplateIds(userId: string): Promise<string[]> {
  const prefix = prefixOf(userId);
  const keys = await device().records.keys();
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
