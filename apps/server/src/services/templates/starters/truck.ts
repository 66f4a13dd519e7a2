import {
  critical,
  failing,
  minor,
  MISSING,
  passing,
  say,
  TYRE_FAULTS,
  when,
  type StarterSection,
} from './parts';

export const truckSections: StarterSection[] = [
  {
    id: 'cab',
    title: say('In the cab', 'Dans la cabine', 'داخل المقصورة'),
    points: [
      minor('odometer', say('Odometer', 'Compteur kilométrique', 'عداد المسافة'), {
        type: 'number',
        unit: 'km',
        decimals: 0,
        min: 0,
        condition: when({ kind: 'fleet', ownFleet: true }),
      }),
      critical(
        'brakes',
        'brakes',
        say(
          'Foot brake and parking brake',
          'Frein de service et frein de stationnement',
          'فرامل القدم وفرامل الوقوف',
        ),
        {
          hint: say(
            'Pressure builds and holds, with no hiss',
            'La pression monte et tient, sans sifflement',
            'يرتفع الضغط ويثبت دون صوت تسرب',
          ),
          legalReference: '49 CFR 396.11',
          nokComments: [
            say('Air leak', 'Fuite d’air', 'تسرب هواء'),
            say(
              'Parking brake does not hold',
              'Le frein de stationnement ne tient pas',
              'فرامل الوقوف لا تثبّت',
            ),
          ],
        },
      ),
      critical(
        'brake-lamp',
        'brakes',
        say(
          'No brake, ABS or EBS warning lit',
          'Aucun voyant de frein, d’ABS ou d’EBS allumé',
          'لا يوجد تحذير مضاء للفرامل أو ABS أو EBS',
        ),
      ),
      minor(
        'other-warnings',
        say('Other warning lamps lit', 'Autres voyants allumés', 'مصابيح التحذير الأخرى المضاءة'),
        {
          type: 'choice',
          multiple: true,
          naAllowed: false,
          options: [
            passing('none', say('None', 'Aucun', 'لا شيء')),
            failing('engine', say('Engine', 'Moteur', 'المحرك')),
            failing('emissions', say('Emissions or AdBlue', 'Émissions ou AdBlue', 'الانبعاثات أو AdBlue')),
            failing('battery', say('Battery', 'Batterie', 'البطارية')),
          ],
        },
      ),
      critical('steering', 'steering', say('Steering', 'Direction', 'التوجيه'), {
        nokComments: [
          say('Too much play', 'Jeu excessif', 'خلوص زائد'),
          say('Stiff or jams', 'Dure ou se bloque', 'ثقيل أو يعلق'),
        ],
      }),
      critical('seat-belts', 'seat-belts', say('Seat belts', 'Ceintures de sécurité', 'أحزمة الأمان'), {
        nokComments: [
          say('Cut or frayed', 'Coupée ou effilochée', 'مقطوع أو مهترئ'),
          say('Does not latch', 'Ne se verrouille pas', 'لا يُقفل'),
        ],
      }),
      minor(
        'view',
        say(
          'Windscreen, mirrors, wipers and washers',
          'Pare-brise, rétroviseurs, essuie-glaces et lave-glace',
          'الزجاج الأمامي والمرايا والمسّاحات والرشاشات',
        ),
      ),
      minor('horn', say('Horn', 'Avertisseur sonore', 'البوق')),
      minor(
        'emergency-kit',
        say(
          'Extinguisher and warning triangles',
          'Extincteur et triangles de signalisation',
          'الطفاية ومثلثات التحذير',
        ),
        { sheet: 'extinguishers', legalReference: '49 CFR 393.95', nokComments: [MISSING] },
      ),
    ],
  },
  {
    id: 'outside',
    title: say('Around the outside', 'Tour extérieur', 'حول المركبة'),
    repeat: { kind: 'unit' },
    points: [
      minor(
        'annual-inspection',
        say('Last roadworthiness test', 'Dernier contrôle technique', 'آخر فحص فني'),
        { type: 'date', dateRule: { kind: 'maxAgeMonths', months: 12 }, naAllowed: false },
      ),
      minor(
        'lamps',
        say(
          'Lamps, indicators and reflectors',
          'Feux, clignotants et catadioptres',
          'المصابيح والإشارات والعاكسات',
        ),
        {
          sheet: 'lights',
          nokComments: [
            say('Lamp out', 'Feu hors service', 'مصباح لا يعمل'),
            say('Lens broken', 'Optique cassée', 'عدسة مكسورة'),
          ],
        },
      ),
      critical(
        'fuel-leak',
        'leaks',
        say('No fuel or oil leak', 'Aucune fuite de carburant ou d’huile', 'لا تسرب للوقود أو الزيت'),
      ),
      critical(
        'body-secure',
        'load-securing',
        say(
          'Body, doors, guards and flaps secure',
          'Carrosserie, portes, protections et bavettes bien fixées',
          'الهيكل والأبواب والحواجز والواقيات مثبتة',
        ),
      ),
    ],
  },
  {
    id: 'axles',
    title: say('Tyres and wheels', 'Pneus et roues', 'الإطارات والعجلات'),
    repeat: { kind: 'axle' },
    points: [
      critical(
        'tread',
        'tyre-tread',
        say('Lowest tread depth', 'Plus faible profondeur de sculpture', 'أقل عمق للمداس'),
        {
          type: 'number',
          unit: 'mm',
          decimals: 1,
          min: 1.6,
          max: 40,
          hint: say(
            'Measure in a main groove of the most worn tyre',
            'Mesurez dans une rainure principale du pneu le plus usé',
            'قس في أخدود رئيسي للإطار الأكثر تآكلًا',
          ),
          nokComments: [say('Worn below the limit', 'Usé au-delà de la limite', 'متآكل دون الحد')],
        },
      ),
      critical('tyres', 'tyre-condition', say('Tyres', 'Pneus', 'الإطارات'), { nokComments: TYRE_FAULTS }),
      critical('wheel-nuts', 'wheels', say('Wheels and wheel nuts', 'Roues et écrous', 'العجلات والصواميل'), {
        nokComments: [
          say('Nut loose or missing', 'Écrou desserré ou manquant', 'صامولة مرتخية أو مفقودة'),
          say('Object between twin wheels', 'Objet entre les roues jumelées', 'جسم بين العجلتين المزدوجتين'),
        ],
      }),
    ],
  },
  {
    id: 'front-axle',
    title: say('Steered axle', 'Essieu directeur', 'محور التوجيه'),
    condition: when({
      kind: 'attribute',
      subject: 'vehicle',
      attribute: 'permittedMassKg',
      comparison: 'over',
      value: 3500,
    }),
    points: [
      critical(
        'front-tyre-age',
        'tyre-condition',
        say(
          'Oldest front tyre made in',
          'Fabrication du plus ancien pneu avant',
          'تاريخ صنع أقدم إطار أمامي',
        ),
        {
          type: 'date',
          monthOnly: true,
          dateRule: { kind: 'maxAgeMonths', months: 120 },
          hint: say(
            'The sidewall code ends with week and year',
            'Le code du flanc se termine par la semaine et l’année',
            'ينتهي الرمز على الجدار الجانبي بالأسبوع والسنة',
          ),
        },
      ),
    ],
  },
  {
    id: 'coupling',
    title: say('Coupling', 'Attelage', 'وصلة القطر'),
    condition: when({ kind: 'trailer', present: true }),
    points: [
      critical(
        'coupling-locked',
        'coupling',
        say(
          'Coupling locked and safety catch in',
          'Attelage verrouillé, sécurité en place',
          'الوصلة مقفلة ومزلاج الأمان في مكانه',
        ),
      ),
      critical(
        'coupling-lines',
        'coupling',
        say(
          'Air and electric lines connected and unchafed',
          'Flexibles d’air et câbles raccordés, sans usure',
          'خطوط الهواء والكهرباء موصولة وغير متآكلة',
        ),
      ),
      minor(
        'landing-legs',
        say(
          'Landing legs raised and handle stowed',
          'Béquilles relevées, manivelle rangée',
          'أرجل الإسناد مرفوعة والذراع في مكانها',
        ),
      ),
    ],
  },
  {
    id: 'load-space',
    title: say('Load space', 'Espace de chargement', 'حيز التحميل'),
    condition: when({ kind: 'vehicleType', subject: 'combination', types: ['rigid', 'trailer'] }),
    points: [
      minor(
        'floor',
        say(
          'Floor clean, dry and sound',
          'Plancher propre, sec et en bon état',
          'الأرضية نظيفة وجافة وسليمة',
        ),
      ),
      critical(
        'lashing',
        'load-securing',
        say(
          'Straps and anchor points fit for this load',
          'Sangles et points d’ancrage adaptés à ce chargement',
          'الأحزمة ونقاط التثبيت مناسبة لهذه الحمولة',
        ),
        {
          naAllowed: true,
          hint: say('NA for bulk loads', 'NA pour le vrac', 'لا ينطبق على الحمولات السائبة'),
          nokComments: [
            say('Too few straps', 'Sangles en nombre insuffisant', 'عدد الأحزمة غير كافٍ'),
            say('Strap cut or knotted', 'Sangle coupée ou nouée', 'حزام مقطوع أو معقود'),
          ],
        },
      ),
      minor(
        'existing-damage',
        say(
          'Damage seen before loading',
          'Dommages constatés avant le chargement',
          'أضرار لوحظت قبل التحميل',
        ),
        {
          type: 'text',
          multiline: true,
          condition: when({ kind: 'verdict', pointId: 'floor', verdicts: ['nok'] }),
        },
      ),
    ],
  },
];
