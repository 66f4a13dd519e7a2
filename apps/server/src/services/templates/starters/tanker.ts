import type { ConditionRule } from '@loadgate/shared';
import {
  carrying,
  critical,
  failing,
  minor,
  MISSING,
  passing,
  say,
  when,
  type StarterSection,
} from './parts';
import { DANGEROUS, extinguishers, fireFighting, papers, units } from './tanker-vehicle';

const KIT = {
  legalReference: 'ADR 8.1.5',
  nokComments: [MISSING, say('Unusable', 'Inutilisable', 'غير صالح للاستعمال')],
};
const TO_BE_FILLED: ConditionRule = {
  kind: 'option',
  pointId: 'compartment-state',
  optionIds: ['unused'],
  not: true,
};

const equipment: StarterSection = {
  id: 'equipment',
  title: say('Marking and equipment', 'Signalisation et équipements', 'العلامات والمعدات'),
  condition: when(DANGEROUS),
  points: [
    critical(
      'orange-plates',
      'placards',
      say(
        'Orange plates show the right numbers',
        'Panneaux orange portant les bons numéros',
        'اللوحات البرتقالية تحمل الأرقام الصحيحة',
      ),
      {
        legalReference: 'ADR 5.3.2',
        nokComments: [MISSING, say('Wrong UN number', 'Mauvais numéro ONU', 'رقم الأمم المتحدة خاطئ')],
      },
    ),
    critical(
      'placards',
      'placards',
      say(
        'Placards on both sides and at the rear',
        'Plaques-étiquettes sur les deux côtés et à l’arrière',
        'لافتات الخطر على الجانبين وفي الخلف',
      ),
      {
        legalReference: 'ADR 5.3.1',
        nokComments: [
          MISSING,
          say('Wrong class', 'Mauvaise classe', 'فئة خاطئة'),
          say('Faded', 'Décolorée', 'باهتة'),
        ],
      },
    ),
    critical(
      'warning-signs',
      'adr-equipment',
      say(
        'Two free-standing warning signs',
        'Deux signaux d’avertissement autoporteurs',
        'علامتا تحذير قائمتان بذاتهما',
      ),
      KIT,
    ),
    critical(
      'crew-kit',
      'adr-equipment',
      say(
        'Vest, torch, gloves and goggles for each crew member',
        'Gilet, lampe, gants et lunettes pour chaque membre d’équipage',
        'سترة ومصباح وقفازات ونظارات لكل فرد من الطاقم',
      ),
      KIT,
    ),
    critical(
      'eye-wash',
      'adr-equipment',
      say('Eye wash', 'Liquide de rinçage pour les yeux', 'سائل غسل العينين'),
      { ...KIT, condition: when({ kind: 'hazardClass', classes: ['1', '2'], not: true }) },
    ),
    critical(
      'escape-mask',
      'adr-equipment',
      say(
        'Escape mask for each crew member',
        'Masque d’évacuation pour chaque membre d’équipage',
        'قناع هروب لكل فرد من الطاقم',
      ),
      { ...KIT, condition: when(carrying('2.3', '6.1')) },
    ),
    critical(
      'spill-kit',
      'adr-equipment',
      say(
        'Shovel, drain cover and collecting container',
        'Pelle, protection de plaque d’égout et réservoir collecteur',
        'مجرفة وغطاء مصرف ووعاء تجميع',
      ),
      { ...KIT, condition: when(carrying('3', '4.1', '4.3', '8', '9')) },
    ),
  ],
};

const compartments: StarterSection = {
  id: 'compartments',
  title: say('Compartments', 'Compartiments', 'الحجرات'),
  repeat: { kind: 'compartment' },
  points: [
    critical(
      'compartment-state',
      'compartments',
      say('What it holds now', 'Contenu actuel', 'المحتوى الحالي'),
      {
        type: 'choice',
        options: [
          passing('clean', say('Empty and cleaned', 'Vide et nettoyé', 'فارغة ومنظّفة')),
          passing(
            'drained',
            say('Drained of a compatible product', 'Vidé d’un produit compatible', 'مفرغة من منتج متوافق'),
          ),
          failing('residue', say('Residue found', 'Résidu constaté', 'وُجدت بقايا')),
          passing('unused', say('Not to be filled here', 'Ne sera pas rempli ici', 'لن تُملأ هنا')),
        ],
      },
    ),
    minor('previous-product', say('Previous product', 'Produit précédent', 'المنتج السابق'), {
      type: 'text',
      naAllowed: false,
      condition: when({ kind: 'option', pointId: 'compartment-state', optionIds: ['drained', 'residue'] }),
    }),
    critical(
      'valves-shut',
      'compartments',
      say(
        'Outlet valves shut and capped',
        'Vannes de vidange fermées et bouchonnées',
        'صمامات التفريغ مغلقة ومغطاة',
      ),
    ),
    critical(
      'surge-level',
      'fill-level',
      say('Planned fill level', 'Taux de remplissage prévu', 'نسبة الملء المخططة'),
      {
        type: 'number',
        unit: '%',
        decimals: 0,
        min: 20,
        max: 80,
        outsideLimits: true,
        naAllowed: true,
        hint: say(
          'NA for sections of 7,500 L or less, and for very thick products',
          'NA pour les sections de 7 500 L ou moins et les produits très visqueux',
          'لا ينطبق على الأقسام حتى 7500 لتر ولا على المنتجات شديدة اللزوجة',
        ),
        legalReference: 'ADR 4.3.2.2.4',
        condition: when(DANGEROUS, TO_BE_FILLED),
      },
    ),
    critical(
      'maximum-fill',
      'fill-level',
      say(
        'Planned quantity is within its maximum',
        'Quantité prévue inférieure à son maximum',
        'الكمية المخططة ضمن الحد الأقصى',
      ),
      { condition: when(TO_BE_FILLED) },
    ),
  ],
};

const gantry: StarterSection = {
  id: 'gantry',
  title: say('Ready to fill', 'Prêt à charger', 'الاستعداد للملء'),
  points: [
    minor(
      'cleaning-document',
      say('Cleaning document number', 'Numéro du document de lavage', 'رقم وثيقة التنظيف'),
      {
        type: 'text',
        condition: when({ kind: 'option', pointId: 'compartment-state', optionIds: ['clean'] }),
      },
    ),
    critical(
      'tanker-immobilised',
      'brakes',
      say(
        'Parking brake on and engine off',
        'Frein de stationnement serré et moteur coupé',
        'فرامل الوقوف مشدودة والمحرك مطفأ',
      ),
    ),
    critical(
      'no-ignition',
      'ignition-sources',
      say(
        'No smoking, flame or uncertified device',
        'Ni cigarette, ni flamme, ni appareil non certifié',
        'لا تدخين ولا لهب ولا جهاز غير معتمد',
      ),
      { legalReference: 'ADR 7.5.9', condition: when(DANGEROUS) },
    ),
    critical(
      'earthing',
      'earthing',
      say(
        'Earthing point clean and connected',
        'Prise de terre propre et raccordée',
        'نقطة التأريض نظيفة وموصولة',
      ),
      { legalReference: 'ADR 7.5.10', condition: when(carrying('2.1', '3', '4.2')) },
    ),
    critical(
      'earth-resistance',
      'earthing',
      say('Earth resistance', 'Résistance de mise à la terre', 'مقاومة التأريض'),
      {
        type: 'number',
        unit: 'Ω',
        decimals: 1,
        min: 0,
        max: 10,
        naAllowed: true,
        hint: say(
          'NA where the gantry measures it itself',
          'NA si le poste la mesure lui-même',
          'لا ينطبق إذا كانت منصة التحميل تقيسها بنفسها',
        ),
        condition: when({ kind: 'verdict', pointId: 'earthing', verdicts: ['ok'] }),
      },
    ),
    critical(
      'overfill-plug',
      'overfill-protection',
      say(
        'Overfill sensor connected and clear',
        'Sonde antidébordement raccordée, sans alarme',
        'حساس منع الفيض موصول وبلا إنذار',
      ),
      {
        naAllowed: true,
        hint: say('NA for top loading', 'NA en chargement par le dôme', 'لا ينطبق على التحميل العلوي'),
        condition: when(carrying('3')),
      },
    ),
    minor('loader-signature', say('Loading operator', 'Opérateur de chargement', 'مشغّل التحميل'), {
      type: 'signature',
      signerNameRequired: true,
      hint: say(
        'NA where the driver loads alone',
        'NA si le conducteur charge seul',
        'لا ينطبق إذا حمّل السائق بمفرده',
      ),
    }),
  ],
};

export const tankerSections = [papers, units, fireFighting, extinguishers, equipment, compartments, gantry];
