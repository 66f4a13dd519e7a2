import lead_en from './parts/lead.en.json';
import lead_fr from './parts/lead.fr.json';
import lead_ar from './parts/lead.ar.json';
import shell_en from './parts/shell.en.json';
import shell_fr from './parts/shell.fr.json';
import shell_ar from './parts/shell.ar.json';
import server_en from './parts/server.en.json';
import server_fr from './parts/server.fr.json';
import server_ar from './parts/server.ar.json';
import offline_en from './parts/offline.en.json';
import offline_fr from './parts/offline.fr.json';
import offline_ar from './parts/offline.ar.json';
import inspection_en from './parts/inspection.en.json';
import inspection_fr from './parts/inspection.fr.json';
import inspection_ar from './parts/inspection.ar.json';
import media_en from './parts/media.en.json';
import media_fr from './parts/media.fr.json';
import media_ar from './parts/media.ar.json';
import templates_en from './parts/templates.en.json';
import templates_fr from './parts/templates.fr.json';
import templates_ar from './parts/templates.ar.json';
import records_en from './parts/records.en.json';
import records_fr from './parts/records.fr.json';
import records_ar from './parts/records.ar.json';
import imports_en from './parts/imports.en.json';
import imports_fr from './parts/imports.fr.json';
import imports_ar from './parts/imports.ar.json';

export type Texts = typeof lead_en &
  typeof shell_en &
  typeof server_en &
  typeof offline_en &
  typeof inspection_en &
  typeof media_en &
  typeof templates_en &
  typeof records_en &
  typeof imports_en;

type Tree = { [key: string]: string | Tree };
function merge(into: Tree, part: Tree): Tree {
  for (const [key, value] of Object.entries(part)) {
    const present = into[key];
    into[key] = typeof value === 'string' ? value : merge(typeof present === 'object' ? present : {}, value);
  }
  return into;
}
const whole = (parts: Tree[]) => ({ translation: parts.reduce(merge, {}) });

export const resources = {
  en: whole([
    lead_en,
    shell_en,
    server_en,
    offline_en,
    inspection_en,
    media_en,
    templates_en,
    records_en,
    imports_en,
  ]),
  fr: whole([
    lead_fr,
    shell_fr,
    server_fr,
    offline_fr,
    inspection_fr,
    media_fr,
    templates_fr,
    records_fr,
    imports_fr,
  ]),
  ar: whole([
    lead_ar,
    shell_ar,
    server_ar,
    offline_ar,
    inspection_ar,
    media_ar,
    templates_ar,
    records_ar,
    imports_ar,
  ]),
};
