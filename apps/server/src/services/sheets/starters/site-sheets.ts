import type { StarterSheet } from './starter-sheet';

export const SITE_SHEETS = {
  'warning-devices': {
    reference: '30 CFR 56.14132; 29 CFR 1926.601',
    tags: [],
    en: {
      title: 'Horn, reversing alarm and beacon',
      body: 'People on foot depend on these warnings. Test them **from the side**, never from behind the vehicle.\n\n## How to check\n- The horn sounds.\n- If the view to the rear is blocked, the reversing alarm is louder than the site, or a spotter guides the driver. In a mine at night, a strobe may take its place.\n- The beacon, flag and radio that the site requires all work.',
      refuseWhen:
        'The horn does not sound\nNothing warns people when the vehicle reverses blind\nA device that the site requires is missing',
    },
    fr: {
      title: 'Avertisseur, alarme de recul et gyrophare',
      body: 'Les piétons dépendent de ces signaux. Testez-les **depuis le côté**, jamais derrière le véhicule.\n\n## Comment contrôler\n- L’avertisseur sonore fonctionne.\n- Si la vue arrière est masquée, l’alarme de recul couvre le bruit du site, ou un guide dirige le conducteur. En mine, de nuit, un feu à éclats peut la remplacer.\n- Le gyrophare, le fanion et la radio exigés par le site fonctionnent.',
      refuseWhen:
        'L’avertisseur ne fonctionne pas\nRien n’avertit les personnes lors d’un recul sans visibilité\nUn dispositif exigé par le site manque',
    },
  },
  'rollover-protection': {
    reference: '30 CFR 56.14130',
    tags: [],
    en: {
      title: 'Roll-over protection',
      body: 'The frame protects only an operator who is **belted in**.\n\n## How to check\n- Look along the posts and welds for cracks, bends and deep rust.\n- Every mounting bolt is in place.\n- Nothing has been drilled or welded without the maker’s approval.',
      refuseWhen:
        'The structure is missing, cracked, bent or altered\nA mounting bolt is missing or loose\nThe seat belt does not work',
    },
    fr: {
      title: 'Protection contre le retournement',
      body: 'La structure ne protège qu’un conducteur **attaché**.\n\n## Comment contrôler\n- Cherchez fissures, déformations et rouille profonde sur les montants et les soudures.\n- Tous les boulons de fixation sont en place.\n- Rien n’a été percé ni soudé sans l’accord du constructeur.',
      refuseWhen:
        'La structure est absente, fissurée, déformée ou modifiée\nUn boulon de fixation manque ou est desserré\nLa ceinture ne fonctionne pas',
    },
  },
  'tipper-body': {
    reference: '29 CFR 1926.601',
    tags: [],
    en: {
      title: 'Tipper body and tailgate',
      body: '**Never go under a raised body** unless its prop is locked in place.\n\n## How to check\n- The body prop is there, and straight.\n- The tailgate latches on both sides.\n- The hinge pins are secured, and the ram and its hoses are dry.',
      refuseWhen:
        'The prop is missing or damaged\nThe tailgate does not latch\nA hinge is cracked or the ram leaks',
    },
    fr: {
      title: 'Benne et porte arrière',
      body: '**Ne passez jamais sous une benne levée** si sa béquille n’est pas verrouillée.\n\n## Comment contrôler\n- La béquille de benne est présente et droite.\n- La porte arrière se verrouille des deux côtés.\n- Les axes de charnière sont assurés, et le vérin et ses flexibles sont secs.',
      refuseWhen:
        'La béquille manque ou est endommagée\nLa porte arrière ne se verrouille pas\nUne charnière est fissurée ou le vérin fuit',
    },
  },
} satisfies Record<string, StarterSheet>;
