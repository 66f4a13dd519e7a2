import { darkPalette } from './palette';

const { colors, tones } = darkPalette;

/** The camera, viewers and annotator are black, and ink is on white, in the light and the dark theme alike. */
export const mediaColors = {
  backdrop: colors.stage,
  panel: colors.card,
  text: colors.onSolid,
  action: tones.primary.solid,
  paper: colors.paper,
  ink: colors.ink,
  guide: colors.outline,
  mark: '#E00000',
};
