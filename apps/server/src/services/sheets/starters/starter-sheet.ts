import type { DiagramName } from './diagrams';

export interface StarterText {
  title: string;
  body: string;
  /** One criterion a line. */
  refuseWhen: string;
}

export interface StarterDiagram {
  name: DiagramName;
  verdict: 'acceptable' | 'notAcceptable';
  caption: { en: string; fr: string };
}

export interface StarterSheet {
  reference: string;
  tags: string[];
  en: StarterText;
  fr: StarterText;
  diagrams?: StarterDiagram[];
}
