import type { PointType } from '../rules/points/registry';
import { factsSchema } from '../types/facts.types';
import { answerSchema } from '../types/inspection.types';
import { type PointOfType, pointSchema } from '../types/template.types';

/** A partner's three-axle tanker with a valid driver and no trailer. */
export const sampleFacts = ({ vehicle = {}, driver = {}, carrier = {}, ...rest } = {}) =>
  factsSchema.parse({
    vehicle: {
      plate: 'AB-123-CD',
      type: 'tanker',
      permittedMassKg: 26_000,
      axles: 3,
      compartments: 2,
      ...vehicle,
    },
    carrier: { name: 'Sample Haulage', ...carrier },
    driver: { fullName: 'Sample Driver', licenceNo: '001230', licenceExpiry: '2099-12-31', ...driver },
    depot: { name: 'Sample Depot' },
    ...rest,
  });

export const samplePoint = (id: string, settings = {}) =>
  pointSchema.parse({ id, label: { en: id }, type: 'okNokNa', ...settings });

const common = (id: string) => ({ id, label: { en: id }, critical: false });

/** A point of each type with every setting of its own, for tests that must hold for all types. */
export const POINT_OF_EACH_TYPE: { [Type in PointType]: PointOfType<Type> } = {
  okNokNa: { ...common('horn'), type: 'okNokNa' },
  number: {
    ...common('fill'),
    type: 'number',
    unit: '%',
    decimals: 1,
    min: 20,
    max: 80,
    minFormula: '10 * 2',
    maxFormula: '100 - 20',
    outsideLimits: true,
    odometer: true,
  },
  calculated: {
    ...common('perAxle'),
    type: 'calculated',
    formula: '${vehicle.permittedMassKg} / ${vehicle.axles}',
    unit: 'kg',
    decimals: 0,
    min: 20,
    max: 80,
    minFormula: '10 * 2',
    maxFormula: '100 - 20',
    outsideLimits: true,
  },
  choice: {
    ...common('contents'),
    type: 'choice',
    multiple: true,
    options: [
      { id: 'empty', label: { en: 'Empty' } },
      { id: 'residue', label: { en: 'Residue' }, nok: true },
    ],
  },
  date: {
    ...common('approval'),
    type: 'date',
    monthOnly: true,
    documentTypeId: 'licence',
    documentOf: 'driver',
    dateRule: { kind: 'notExpired', graceMonths: 3 },
  },
  text: { ...common('remarks'), type: 'text', multiline: true },
  scan: { ...common('seal'), type: 'scan', pattern: 'AA-999999', codeMayRepeat: true },
  photo: { ...common('rear'), type: 'photo' },
  instruction: { ...common('earthing'), type: 'instruction' },
  signature: { ...common('loader'), type: 'signature', signerNameRequired: true },
};

export const sampleAnswer = (pointId: string, value: unknown, rest = {}) =>
  answerSchema.parse({ pointId, value, ...rest });

/** The same id for the same number. */
export const sampleId = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
