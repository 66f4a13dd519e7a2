import {
  critical,
  failed,
  failing,
  hint,
  minor,
  NOT_EXPIRED,
  passing,
  section,
  type StarterSection,
  TYRE_FAULTS,
  when,
  whenAny,
} from './parts';

const SITE_RULE = '29 CFR 1926.601';

export const siteSections: StarterSection[] = [
  {
    ...section('operator'),
    points: [
      minor('site-induction', { ...NOT_EXPIRED, document: 'induction', naAllowed: false }),
      minor('protective-wear'),
      minor('hour-meter', {
        type: 'number',
        unit: 'h',
        decimals: 1,
        min: 0,
        odometer: true,
        condition: when({ kind: 'fleet', ownFleet: true }),
      }),
    ],
  },
  {
    ...section('ground'),
    points: [
      critical('site-leaks', 'leaks', {
        type: 'choice',
        multiple: true,
        options: [
          passing('site-leaks/none'),
          failing('site-leaks/fuel'),
          failing('site-leaks/hydraulic'),
          failing('site-leaks/brake'),
          failing('site-leaks/coolant'),
        ],
      }),
      critical('site-tyres', 'tyre-condition', { nokComments: TYRE_FAULTS }),
      critical('site-rims', 'wheels'),
      critical('site-coupling', 'coupling', { condition: when({ kind: 'trailer', present: true }) }),
      critical('tipper', 'tipper-body', {
        naAllowed: true,
        hint: hint('tipper'),
        legalReference: SITE_RULE,
        condition: when({ kind: 'vehicleType', subject: 'combination', types: ['rigid', 'trailer'] }),
      }),
      critical('site-extinguisher', 'extinguishers'),
      minor('access'),
      minor('chocks'),
    ],
  },
  {
    ...section('controls'),
    points: [
      critical('site-belt', 'seat-belts'),
      critical('rollover', 'rollover-protection', {
        naAllowed: true,
        hint: hint('rollover'),
        legalReference: '30 CFR 56.14130',
      }),
      critical('service-brake', 'brakes', { legalReference: SITE_RULE }),
      critical('parking-brake', 'brakes'),
      critical('site-steering', 'steering'),
      minor('site-view'),
      critical('site-view-clear', 'lights', { condition: when(failed('site-view')) }),
    ],
  },
  {
    ...section('warning'),
    points: [
      critical('site-horn', 'warning-devices', { legalReference: '30 CFR 56.14132' }),
      critical('reversing', 'warning-devices', {
        type: 'choice',
        legalReference: '30 CFR 56.14132',
        options: [
          passing('reversing/alarm'),
          passing('reversing/spotter'),
          passing('reversing/strobe'),
          failing('reversing/none'),
        ],
      }),
      minor('spotter', {
        type: 'signature',
        signerNameRequired: true,
        naAllowed: false,
        condition: when({ kind: 'option', pointId: 'reversing', optionIds: ['spotter'] }),
      }),
      critical('site-lamps', 'lights', { legalReference: SITE_RULE }),
      minor('beacon', { sheet: 'warning-devices' }),
      minor('radio'),
      minor('escort', {
        type: 'text',
        multiline: true,
        naAllowed: false,
        condition: whenAny(failed('beacon'), failed('radio')),
      }),
    ],
  },
];
