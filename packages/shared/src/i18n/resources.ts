import ar from './ar.json';
import en from './en.json';
import fr from './fr.json';

export type Texts = typeof en;

export const resources = { en: { translation: en }, fr: { translation: fr }, ar: { translation: ar } };
