import {
  comment,
  critical,
  failed,
  failing,
  hint,
  minor,
  MISSING,
  passing,
  section,
  type StarterSection,
  TYRE_FAULTS,
  when,
} from './parts';

export const truckSections: StarterSection[] = [
  {
    ...section('cab'),
    points: [
      minor('odometer', {
        type: 'number',
        unit: 'km',
        decimals: 0,
        min: 0,
        odometer: true,
        condition: when({ kind: 'fleet', ownFleet: true }),
      }),
      critical('brakes', 'brakes', {
        hint: hint('brakes'),
        legalReference: '49 CFR 396.11',
        nokComments: [comment('air-leak'), comment('parking-brake-does-not-hold')],
      }),
      critical('brake-lamp', 'brakes'),
      minor('other-warnings', {
        type: 'choice',
        multiple: true,
        naAllowed: false,
        options: [
          passing('other-warnings/none'),
          failing('other-warnings/engine'),
          failing('other-warnings/emissions'),
          failing('other-warnings/battery'),
        ],
      }),
      critical('steering', 'steering', { nokComments: [comment('too-much-play'), comment('stiff-or-jams')] }),
      critical('seat-belts', 'seat-belts', {
        nokComments: [comment('cut-or-frayed'), comment('does-not-latch')],
      }),
      minor('view'),
      critical('view-clear', 'lights', { condition: when(failed('view')) }),
      minor('horn'),
      minor('emergency-kit', {
        sheet: 'extinguishers',
        legalReference: '49 CFR 393.95',
        nokComments: [MISSING],
      }),
    ],
  },
  {
    ...section('outside'),
    repeat: { kind: 'unit' },
    points: [
      critical('annual-inspection', 'roadworthiness', {
        type: 'date',
        dateRule: { kind: 'maxAgeMonths', months: 12 },
      }),
      minor('lamps', { sheet: 'lights', nokComments: [comment('lamp-out'), comment('lens-broken')] }),
      critical('brake-lamps', 'lights', { condition: when(failed('lamps')) }),
      critical('fuel-leak', 'leaks'),
      critical('body-secure', 'load-securing'),
    ],
  },
  {
    ...section('axles'),
    repeat: { kind: 'axle' },
    points: [
      critical('tread', 'tyre-tread', {
        type: 'number',
        unit: 'mm',
        decimals: 1,
        min: 1.6,
        max: 40,
        hint: hint('tread'),
        nokComments: [comment('worn-below-the-limit')],
      }),
      critical('tyres', 'tyre-condition', { nokComments: TYRE_FAULTS }),
      critical('wheel-nuts', 'wheels', {
        nokComments: [comment('nut-loose-or-missing'), comment('object-between-twin-wheels')],
      }),
    ],
  },
  {
    ...section('front-axle'),
    condition: when({
      kind: 'attribute',
      subject: 'vehicle',
      attribute: 'permittedMassKg',
      comparison: 'over',
      value: 3500,
    }),
    points: [
      critical('front-tyre-age', 'tyre-condition', {
        type: 'date',
        monthOnly: true,
        dateRule: { kind: 'maxAgeMonths', months: 120 },
        hint: hint('front-tyre-age'),
      }),
    ],
  },
  {
    ...section('coupling'),
    condition: when({ kind: 'trailer', present: true }),
    points: [
      critical('coupling-locked', 'coupling'),
      critical('coupling-lines', 'coupling'),
      critical('landing-legs', 'coupling', { naAllowed: true }),
    ],
  },
  {
    ...section('load-space'),
    condition: when({ kind: 'vehicleType', subject: 'combination', types: ['rigid', 'trailer'] }),
    points: [
      minor('floor'),
      critical('lashing', 'load-securing', {
        naAllowed: true,
        hint: hint('lashing'),
        nokComments: [comment('too-few-straps'), comment('strap-cut-or-knotted')],
      }),
      minor('existing-damage', {
        type: 'text',
        multiline: true,
        condition: when(failed('floor')),
      }),
    ],
  },
];
