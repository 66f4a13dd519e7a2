import type { ConditionRule } from '@loadgate/shared';
import {
  critical,
  failing,
  minor,
  NOT_EXPIRED,
  passing,
  say,
  TYRE_FAULTS,
  when,
  whenAny,
  type StarterSection,
} from './parts';

const SITE_RULE = '29 CFR 1926.601';
const failed = (pointId: string): ConditionRule => ({ kind: 'verdict', pointId, verdicts: ['nok'] });

export const siteSections: StarterSection[] = [
  {
    id: 'operator',
    title: say('Operator', 'Conducteur', 'المشغّل'),
    points: [
      minor(
        'site-induction',
        say('Site induction valid until', 'Accueil sécurité valable jusqu’au', 'التعريف بالموقع صالح حتى'),
        { ...NOT_EXPIRED, naAllowed: false },
      ),
      minor(
        'protective-wear',
        say(
          'Helmet, boots, glasses and high-visibility wear',
          'Casque, chaussures, lunettes et tenue haute visibilité',
          'خوذة وحذاء ونظارات وملابس عالية الوضوح',
        ),
      ),
      minor('hour-meter', say('Hour meter', 'Compteur horaire', 'عداد الساعات'), {
        type: 'number',
        unit: 'h',
        decimals: 1,
        min: 0,
        condition: when({ kind: 'fleet', ownFleet: true }),
      }),
    ],
  },
  {
    id: 'ground',
    title: say('From the ground', 'Depuis le sol', 'من الأرض'),
    points: [
      critical(
        'site-leaks',
        'leaks',
        say('Leaks underneath', 'Fuites sous le véhicule', 'تسربات أسفل المركبة'),
        {
          type: 'choice',
          multiple: true,
          options: [
            passing('none', say('None', 'Aucune', 'لا يوجد')),
            failing('fuel', say('Fuel', 'Carburant', 'وقود')),
            failing('hydraulic', say('Hydraulic oil', 'Huile hydraulique', 'زيت هيدروليكي')),
            failing('brake', say('Brake fluid', 'Liquide de frein', 'سائل الفرامل')),
            failing('coolant', say('Coolant', 'Liquide de refroidissement', 'سائل التبريد')),
          ],
        },
      ),
      critical('site-tyres', 'tyre-condition', say('Tyres', 'Pneus', 'الإطارات'), {
        nokComments: TYRE_FAULTS,
      }),
      critical('site-rims', 'wheels', say('Rims and wheel nuts', 'Jantes et écrous', 'الجنوط والصواميل')),
      critical(
        'site-coupling',
        'coupling',
        say(
          'Coupling locked and lines connected',
          'Attelage verrouillé, flexibles raccordés',
          'الوصلة مقفلة والخطوط موصولة',
        ),
        { condition: when({ kind: 'trailer', present: true }) },
      ),
      critical(
        'tipper',
        'tipper-body',
        say(
          'Body prop and tailgate latch',
          'Béquille de benne et verrou de porte',
          'دعامة الصندوق ومزلاج الباب الخلفي',
        ),
        {
          naAllowed: true,
          hint: say('NA if it does not tip', 'NA sans benne basculante', 'لا ينطبق إن لم تكن قلابة'),
          legalReference: SITE_RULE,
          condition: when({ kind: 'vehicleType', subject: 'combination', types: ['rigid', 'trailer'] }),
        },
      ),
      critical(
        'site-extinguisher',
        'extinguishers',
        say(
          'Extinguisher charged and in its bracket',
          'Extincteur chargé et sur son support',
          'الطفاية معبأة وفي حاملها',
        ),
      ),
      minor(
        'access',
        say('Ladder, steps and handholds', 'Échelle, marches et poignées', 'السلم والدرجات والمقابض'),
      ),
      minor('chocks', say('Wheel chocks on board', 'Cales de roue à bord', 'سنّادات العجلات موجودة')),
    ],
  },
  {
    id: 'controls',
    title: say('At the controls', 'Aux commandes', 'عند أدوات التحكم'),
    points: [
      critical('site-belt', 'seat-belts', say('Seat belt', 'Ceinture de sécurité', 'حزام الأمان')),
      critical(
        'rollover',
        'rollover-protection',
        say(
          'Roll-over structure undamaged',
          'Structure antiretournement intacte',
          'هيكل الحماية من الانقلاب سليم',
        ),
        {
          naAllowed: true,
          hint: say(
            'NA for a road truck built without one',
            'NA pour un camion routier qui n’en a pas d’origine',
            'لا ينطبق على شاحنة طرق صُنعت دونه',
          ),
          legalReference: '30 CFR 56.14130',
        },
      ),
      critical(
        'service-brake',
        'brakes',
        say('Service and emergency brakes', 'Freins de service et de secours', 'فرامل الخدمة والطوارئ'),
        { legalReference: SITE_RULE },
      ),
      critical(
        'parking-brake',
        'brakes',
        say(
          'Parking brake holds on the steepest grade',
          'Le frein de stationnement tient dans la plus forte pente',
          'فرامل الوقوف تثبّت على أشد منحدر',
        ),
      ),
      critical('site-steering', 'steering', say('Steering', 'Direction', 'التوجيه')),
      minor(
        'site-view',
        say('Glass, mirrors and cameras', 'Vitres, rétroviseurs et caméras', 'الزجاج والمرايا والكاميرات'),
      ),
    ],
  },
  {
    id: 'warning',
    title: say('Seen and heard', 'Être vu et entendu', 'الرؤية والتنبيه'),
    points: [
      critical('site-horn', 'warning-devices', say('Horn', 'Avertisseur sonore', 'البوق'), {
        legalReference: '30 CFR 56.14132',
      }),
      critical(
        'reversing',
        'warning-devices',
        say('Warning when reversing', 'Avertissement en marche arrière', 'التحذير عند الرجوع'),
        {
          type: 'choice',
          legalReference: '30 CFR 56.14132',
          options: [
            passing(
              'alarm',
              say(
                'Alarm, louder than the site',
                'Alarme plus forte que le bruit du site',
                'إنذار أعلى من ضجيج الموقع',
              ),
            ),
            passing('spotter', say('A spotter', 'Un guide', 'مرشد')),
            passing(
              'strobe',
              say('Strobe, at night only', 'Feu à éclats, de nuit seulement', 'ضوء وامض، ليلًا فقط'),
            ),
            failing('none', say('None that works', 'Aucun qui fonctionne', 'لا يوجد ما يعمل')),
          ],
        },
      ),
      minor('spotter', say('Spotter', 'Guide', 'المرشد'), {
        type: 'signature',
        signerNameRequired: true,
        naAllowed: false,
        condition: when({ kind: 'option', pointId: 'reversing', optionIds: ['spotter'] }),
      }),
      critical(
        'site-lamps',
        'lights',
        say(
          'Head, tail and brake lamps',
          'Phares, feux arrière et feux stop',
          'المصابيح الأمامية والخلفية ومصابيح الفرامل',
        ),
        { legalReference: SITE_RULE },
      ),
      minor('beacon', say('Beacon and flag', 'Gyrophare et fanion', 'المنارة والراية'), {
        sheet: 'warning-devices',
      }),
      minor(
        'radio',
        say('Radio on the site channel', 'Radio sur le canal du site', 'اللاسلكي على قناة الموقع'),
      ),
      minor(
        'escort',
        say('How it will be escorted on site', 'Escorte prévue sur le site', 'كيفية مرافقتها داخل الموقع'),
        {
          type: 'text',
          multiline: true,
          naAllowed: false,
          condition: whenAny(failed('beacon'), failed('radio')),
        },
      ),
    ],
  },
];
