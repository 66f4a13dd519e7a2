import type { LabelFonts } from './label-fonts.types';

/** On a phone Skia falls back through the system's fonts, which cover every script. */
export async function loadLabelFonts(): Promise<LabelFonts> {
  return { families: ['sans-serif', 'Helvetica'] };
}
