import type { Comparison, ConditionRule, DateRule } from '@loadgate/shared';
import {
  critical,
  failing,
  minor,
  MISSING,
  NOT_EXPIRED,
  passing,
  say,
  TYRE_FAULTS,
  when,
  type StarterSection,
  type Wording,
} from './parts';

export const DANGEROUS: ConditionRule = { kind: 'hazardClass', classes: ['none'], not: true };
const HAS_TANK: ConditionRule = { kind: 'vehicleType', subject: 'unit', types: ['tractor'], not: true };

const tankTest = (id: string, label: Wording, letter: string, dateRule: DateRule) =>
  critical(id, 'tank-inspection', label, {
    type: 'date',
    monthOnly: true,
    dateRule,
    legalReference: 'ADR 6.8.2.4',
    condition: when({ kind: 'option', pointId: 'tank-plate', optionIds: [letter] }),
  });

const mass = (comparison: Comparison, value: number): ConditionRule => ({
  kind: 'attribute',
  subject: 'combination',
  attribute: 'permittedMassKg',
  comparison,
  value,
});

const powder = (min: number, { en, fr, ar }: Wording, ...band: ConditionRule[]) =>
  critical(
    `powder-${min}`,
    'extinguishers',
    say(
      `Total extinguisher powder, ${en}`,
      `Poudre totale des extincteurs, ${fr}`,
      `مجموع مسحوق الطفايات، ${ar}`,
    ),
    {
      type: 'number',
      unit: 'kg',
      decimals: 0,
      min,
      legalReference: 'ADR 8.1.4.1',
      condition: when(...band),
    },
  );

export const papers: StarterSection = {
  id: 'papers',
  title: say('Crew and papers', 'Équipage et documents', 'الطاقم والوثائق'),
  points: [
    critical(
      'crew-id',
      'driver-certificate',
      say(
        'Photo ID for each crew member',
        'Pièce d’identité avec photo de chaque membre d’équipage',
        'هوية بصورة لكل فرد من الطاقم',
      ),
      { legalReference: 'ADR 1.10.1.4', nokComments: [MISSING] },
    ),
    critical(
      'adr-certificate',
      'driver-certificate',
      say(
        'Driver’s ADR certificate valid until',
        'Certificat ADR du conducteur valable jusqu’au',
        'شهادة ADR للسائق صالحة حتى',
      ),
      { ...NOT_EXPIRED, legalReference: 'ADR 8.2.1', condition: when(DANGEROUS) },
    ),
    critical(
      'adr-scope',
      'driver-certificate',
      say(
        'Certificate on board, covering tanks and this class',
        'Certificat à bord, couvrant les citernes et cette classe',
        'الشهادة في المركبة وتشمل الصهاريج وهذه الفئة',
      ),
      {
        condition: when(DANGEROUS),
        nokComments: [
          MISSING,
          say('No tank specialisation', 'Pas de spécialisation citerne', 'لا يوجد تخصص صهاريج'),
        ],
      },
    ),
    critical(
      'instructions',
      'transport-documents',
      say(
        'Written instructions in the cab',
        'Consignes écrites dans la cabine',
        'التعليمات المكتوبة في المقصورة',
      ),
      {
        hint: say(
          'Within reach, in a language that the driver reads',
          'À portée de main, dans une langue que le conducteur lit',
          'في متناول اليد وبلغة يقرؤها السائق',
        ),
        legalReference: 'ADR 5.4.3',
        condition: when(DANGEROUS),
        nokComments: [MISSING, say('Wrong language', 'Mauvaise langue', 'لغة غير مناسبة')],
      },
    ),
    critical(
      'transport-document',
      'transport-documents',
      say(
        'Transport document matches the load',
        'Document de transport conforme au chargement',
        'وثيقة النقل مطابقة للحمولة',
      ),
      {
        naAllowed: true,
        hint: say(
          'NA if it is issued after loading',
          'NA s’il est émis après le chargement',
          'لا ينطبق إذا كانت تصدر بعد التحميل',
        ),
        legalReference: 'ADR 5.4.1',
        condition: when(DANGEROUS),
      },
    ),
    minor(
      'terminal-induction',
      say(
        'Driver’s site induction valid until',
        'Accueil sécurité du conducteur valable jusqu’au',
        'تعريف السائق بالموقع صالح حتى',
      ),
      { ...NOT_EXPIRED, condition: when({ kind: 'fleet', ownFleet: false }) },
    ),
  ],
};

export const units: StarterSection = {
  id: 'units',
  title: say('Vehicle and tank', 'Véhicule et citerne', 'المركبة والصهريج'),
  repeat: { kind: 'unit' },
  points: [
    critical(
      'approval-expiry',
      'vehicle-approval',
      say(
        'Approval certificate valid until',
        'Certificat d’agrément valable jusqu’au',
        'شهادة الاعتماد صالحة حتى',
      ),
      { ...NOT_EXPIRED, legalReference: 'ADR 9.1.3', condition: when(DANGEROUS) },
    ),
    critical('approval-type', 'vehicle-approval', say('Approval type', 'Type d’agrément', 'نوع الاعتماد'), {
      type: 'choice',
      hint: say(
        'Petrol and flammable gas need FL',
        'L’essence et les gaz inflammables exigent FL',
        'البنزين والغاز القابل للاشتعال يتطلبان FL',
      ),
      options: [
        passing('fl', say('FL', 'FL', 'FL')),
        passing(
          'at',
          say('AT, which this product allows', 'AT, admis pour ce produit', 'AT وهو مسموح لهذا المنتج'),
        ),
        failing(
          'unfit',
          say('Not approved for this product', 'Non agréé pour ce produit', 'غير معتمد لهذا المنتج'),
        ),
      ],
      condition: when(DANGEROUS),
    }),
    critical(
      'tank-plate',
      'tank-inspection',
      say(
        'Next test date on the tank plate',
        'Date de la prochaine épreuve sur la plaque de citerne',
        'تاريخ الاختبار التالي على لوحة الصهريج',
      ),
      {
        type: 'choice',
        options: [
          passing('plain', say('A date alone', 'Une date seule', 'تاريخ فقط')),
          passing('with-l', say('A date followed by L', 'Une date suivie de L', 'تاريخ يتبعه الحرف L')),
          failing(
            'unreadable',
            say('Missing or unreadable', 'Absente ou illisible', 'غير موجود أو غير مقروء'),
          ),
        ],
        condition: when(DANGEROUS, HAS_TANK),
      },
    ),
    tankTest(
      'tank-test',
      say('Next tank test due', 'Échéance de la prochaine épreuve', 'موعد اختبار الصهريج التالي'),
      'plain',
      { kind: 'notExpired' },
    ),
    tankTest(
      'tank-test-l',
      say(
        'Next intermediate test due',
        'Échéance du prochain contrôle intermédiaire',
        'موعد الاختبار المرحلي التالي',
      ),
      'with-l',
      { kind: 'notExpired', graceMonths: 3 },
    ),
    critical(
      'tank-code',
      'tank-suitability',
      say(
        'Tank code allows this product',
        'Le code-citerne admet ce produit',
        'رمز الصهريج يسمح بهذا المنتج',
      ),
      { legalReference: 'ADR 4.3.2.1', condition: when(DANGEROUS, HAS_TANK) },
    ),
    critical(
      'tank-sound',
      'leaks',
      say(
        'Shell, pipes and valves dry and undamaged',
        'Réservoir, tuyauteries et vannes secs et intacts',
        'الجسم والأنابيب والصمامات جافة وسليمة',
      ),
      {
        condition: when(HAS_TANK),
        nokComments: [
          say('Dripping valve', 'Vanne qui goutte', 'صمام يقطر'),
          say('Dent or crack in the shell', 'Choc ou fissure sur le réservoir', 'انبعاج أو شق في الجسم'),
        ],
      },
    ),
    critical('tanker-tyres', 'tyre-condition', say('Tyres', 'Pneus', 'الإطارات'), {
      nokComments: TYRE_FAULTS,
    }),
    critical(
      'chock',
      'adr-equipment',
      say('Wheel chock of the right size', 'Cale de roue de taille adaptée', 'سنّادة عجلة بالحجم المناسب'),
      { legalReference: 'ADR 8.1.5.2', condition: when(DANGEROUS), nokComments: [MISSING] },
    ),
    minor('tanker-lamps', say('Lamps and reflectors', 'Feux et catadioptres', 'المصابيح والعاكسات'), {
      sheet: 'lights',
    }),
  ],
};

export const fireFighting: StarterSection = {
  id: 'fire-fighting',
  title: say('Fire fighting', 'Lutte contre l’incendie', 'مكافحة الحريق'),
  condition: when(DANGEROUS),
  points: [
    critical(
      'extinguisher-count',
      'extinguishers',
      say('Extinguishers on board', 'Extincteurs à bord', 'عدد الطفايات في المركبة'),
      { type: 'number', decimals: 0, min: 2, legalReference: 'ADR 8.1.4.1' },
    ),
    powder(4, say('up to 3.5 t', 'jusqu’à 3,5 t', 'حتى 3.5 طن'), mass('atMost', 3500)),
    powder(
      8,
      say('3.5 to 7.5 t', 'de 3,5 à 7,5 t', 'من 3.5 إلى 7.5 طن'),
      mass('over', 3500),
      mass('atMost', 7500),
    ),
    powder(12, say('over 7.5 t', 'plus de 7,5 t', 'فوق 7.5 طن'), mass('over', 7500)),
    critical(
      'largest-extinguisher',
      'extinguishers',
      say('Largest extinguisher', 'Plus gros extincteur', 'أكبر طفاية'),
      { type: 'number', unit: 'kg', decimals: 0, min: 6, condition: when(mass('over', 3500)) },
    ),
  ],
};

export const extinguishers: StarterSection = {
  id: 'extinguishers',
  title: say('Each extinguisher', 'Chaque extincteur', 'كل طفاية'),
  repeat: { kind: 'manual', itemLabel: say('Extinguisher', 'Extincteur', 'طفاية') },
  condition: when({ kind: 'number', pointId: 'extinguisher-count', comparison: 'atLeast', value: 1 }),
  points: [
    critical(
      'extinguisher-state',
      'extinguishers',
      say(
        'Sealed, charged and easy to reach',
        'Plombé, chargé et facile d’accès',
        'مختومة ومعبأة وسهلة الوصول',
      ),
      {
        hint: say(
          'Add an item for each extinguisher',
          'Ajoutez un élément par extincteur',
          'أضف عنصرًا لكل طفاية',
        ),
        legalReference: 'ADR 8.1.4.4',
        nokComments: [
          say('Seal broken', 'Plomb rompu', 'الختم مكسور'),
          say('Gauge in the red', 'Manomètre dans le rouge', 'المؤشر في المنطقة الحمراء'),
        ],
      },
    ),
    critical(
      'extinguisher-due',
      'extinguishers',
      say('Next service due', 'Échéance de la prochaine vérification', 'موعد الصيانة التالية'),
      { ...NOT_EXPIRED, monthOnly: true },
    ),
  ],
};
