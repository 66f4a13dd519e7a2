import { factsSchema } from '../types/facts.types';
import { answerSchema } from '../types/inspection.types';
import { pointSchema } from '../types/template.types';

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

export const sampleAnswer = (pointId: string, value: unknown, rest = {}) =>
  answerSchema.parse({ pointId, value, ...rest });

/** The same id for the same number. */
export const sampleId = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
