export type Tone = 'primary' | 'ok' | 'nok' | 'warning' | 'neutral';

export interface ToneColors {
  /** A fill that carries text of the colour that `inkOn` names. */
  solid: string;
  /** A quiet background for this tone's `text`. */
  tint: string;
  /** Text, icons and outlines, on the page, a card or the tint. */
  text: string;
  /** The bar on the leading edge of a callout or card. */
  bar: string;
}

/** Warnings are amber under dark text, so that they are never taken for the red of a refusal. */
export const inkOn = (tone: Tone) => (tone === 'warning' ? 'onAmber' : 'onSolid');

const light = {
  page: '#F5F5F5',
  card: '#FFFFFF',
  text: '#212121',
  muted: '#616161',
  divider: '#E0E0E0',
  /** Around a control that its own label identifies. */
  edge: '#C7C7C7',
  outline: '#8A8A8A',
  pressed: 'rgba(0, 0, 0, 0.08)',
  hovered: 'rgba(0, 0, 0, 0.04)',
  header: '#1565C0',
  onSolid: '#FFFFFF',
  onAmber: '#212121',
  onSolidMuted: '#E3F2FD',
  onSolidWash: 'rgba(0, 0, 0, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.55)',
  /** Behind the camera and full-screen photos, in both schemes. */
  stage: '#000000',
  /** Signatures and documents are dark ink on white paper, in both schemes. */
  paper: '#FFFFFF',
  ink: '#212121',
};

export interface Palette {
  colors: typeof light;
  tones: Record<Tone, ToneColors>;
}

export const lightPalette: Palette = {
  colors: light,
  tones: {
    primary: { solid: '#1565C0', tint: '#E3F2FD', text: '#1565C0', bar: '#1565C0' },
    ok: { solid: '#2E7D32', tint: '#E8F5E9', text: '#256B29', bar: '#256B29' },
    nok: { solid: '#C62828', tint: '#FFEBEE', text: '#C62828', bar: '#C62828' },
    warning: { solid: '#FFB300', tint: '#FFF3E0', text: '#7F5F00', bar: '#FFB300' },
    neutral: { solid: '#616161', tint: '#EEEEEE', text: '#545454', bar: '#545454' },
  },
};

export const darkPalette: Palette = {
  colors: {
    ...light,
    page: '#000000',
    card: '#1F1F1F',
    text: '#F5F5F5',
    muted: '#B3B3B3',
    divider: '#383838',
    edge: '#575757',
    outline: '#858585',
    pressed: 'rgba(255, 255, 255, 0.12)',
    hovered: 'rgba(255, 255, 255, 0.06)',
    header: '#0F3460',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
  tones: {
    primary: { solid: '#1565C0', tint: '#112A45', text: '#90CAF9', bar: '#90CAF9' },
    ok: { solid: '#2E7D32', tint: '#16301A', text: '#A5D6A7', bar: '#A5D6A7' },
    nok: { solid: '#C62828', tint: '#3D1618', text: '#FFA4A2', bar: '#FFA4A2' },
    warning: { solid: '#FFB300', tint: '#362A00', text: '#FFCA28', bar: '#FFB300' },
    neutral: { solid: '#616161', tint: '#303030', text: '#D0D0D0', bar: '#D0D0D0' },
  },
};
