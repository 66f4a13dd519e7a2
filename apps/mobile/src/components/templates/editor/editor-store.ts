import {
  checkTemplate,
  findPoint,
  LIMITS,
  SAMPLE_TRUCK,
  type SampleTruck,
  type Section,
  type TemplateContent,
  type TemplateProblem,
  type OwnField,
} from '@loadgate/shared';
import { createStore } from 'zustand';

export type ItemSelection = { kind: 'section' | 'point'; id: string };
export type Selection = { kind: 'settings' } | ItemSelection;
export type EditorTab = 'points' | 'translations' | 'preview';
export type EditorDialog = 'publish' | 'versions' | 'paste' | 'import' | 'move';

export interface EditorState {
  content: TemplateContent;
  /** The content once typing has paused. Outline, checks and preview follow it, so a keystroke renders one field. */
  settled: TemplateContent;
  problems: TemplateProblem[];
  past: TemplateContent[];
  future: TemplateContent[];
  /** Counts the times that the content was replaced from outside its fields, as by undo. */
  replacements: number;
  /** Null shows a phone its outline, and a wider screen the settings. */
  selection: Selection | null;
  /** The selection, or the last one: where a phone's outline opens again after a form. */
  place: Selection | null;
  /** The language that the form's texts are typed in. */
  language: string;
  truck: SampleTruck;
  tab: EditorTab;
  dialog: EditorDialog | null;
}

const UNDO_STEPS = 200;
const TYPING_RUN_MS = 2000;

export const findItem = ({ sections }: TemplateContent, { kind, id }: ItemSelection) =>
  kind === 'point' ? findPoint(sections, id) : sections.find((section) => section.id === id);

export const exceedsPointLimit = (sections: readonly Section[]) =>
  Math.max(
    sections.length,
    sections.reduce((sum, { points }) => sum + points.length, 0),
  ) > LIMITS.templatePoints;

export type Editor = ReturnType<typeof createEditor>;

/** `ownFields` gives nothing until the device has them, and the server then checks them at publishing. */
export function createEditor(
  content: TemplateContent,
  language: string,
  ownFields?: () => readonly OwnField[] | undefined,
) {
  const settle = (settled: TemplateContent) => ({
    settled,
    problems: checkTemplate(settled.sections, ownFields?.()),
  });
  const store = createStore<EditorState>(() => ({
    content,
    ...settle(content),
    past: [],
    future: [],
    replacements: 0,
    selection: null,
    place: null,
    language,
    truck: SAMPLE_TRUCK,
    tab: 'points',
    dialog: null,
  }));
  const { getState, setState } = store;
  let typing: { field: string; at: number } | undefined;

  function replace(next: TemplateContent, history: Pick<EditorState, 'past' | 'future'>) {
    typing = undefined;
    setState({ content: next, ...settle(next), ...history, replacements: getState().replacements + 1 });
  }

  /** A run of keystrokes in one `field` is one step of undo. */
  function edit(patch: Partial<TemplateContent>, field?: string) {
    const { content: before, past } = getState();
    const next = { ...before, ...patch };
    const continues = typing && typing.field === field && Date.now() - typing.at < TYPING_RUN_MS;
    typing = field === undefined ? undefined : { field, at: Date.now() };
    setState({
      content: next,
      past: continues ? past : [...past.slice(1 - UNDO_STEPS), before],
      future: [],
      ...(!typing && settle(next)),
    });
  }

  return {
    store,
    edit,
    noteTypingPaused() {
      const { content: now, settled } = getState();
      if (now !== settled) setState(settle(now));
    },
    editSections: (change: (sections: Section[]) => Section[], field?: string) =>
      edit({ sections: change(getState().content.sections) }, field),

    /** Replaces the content, as one step of undo. */
    adopt: (next: TemplateContent) =>
      replace(next, { past: [...getState().past, getState().content], future: [] }),

    /** Replaces the content and empties the undo history, which would otherwise take back a colleague's work. */
    restart: (next: TemplateContent) => replace(next, { past: [], future: [] }),

    undo() {
      const { past, future, content: now } = getState();
      const previous = past.at(-1);
      if (previous) replace(previous, { past: past.slice(0, -1), future: [...future, now] });
    },

    redo() {
      const { past, future, content: now } = getState();
      const next = future.at(-1);
      if (next) replace(next, { past: [...past, now], future: future.slice(0, -1) });
    },

    select: (selection: Selection | null) =>
      setState({ selection, place: selection ?? getState().selection, tab: 'points', dialog: null }),
    open: (dialog: EditorDialog | null) => setState({ dialog }),
  };
}
