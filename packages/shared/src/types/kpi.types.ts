import { z } from 'zod';
import { actionKindSchema, actionStatusSchema } from './action.types';
import { calendarDateSchema, idSchema, localizedTextSchema } from './common.types';

export const kpiQuerySchema = z.object({
  /** An end that is left out is open. */
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  branchId: idSchema.optional(),
});

/** Percentages; null for a period with no inspection. */
const ratesSchema = z.object({
  submitted: z.int(),
  passRate: z.number().nullable(),
  conditionScore: z.number().nullable(),
});

export const kpisSchema = ratesSchema.extend({
  /** The period of the same length that ends the day before `from`. Empty where an end is open. */
  previous: ratesSchema,
  carriers: z.array(ratesSchema.extend({ carrierId: idSchema, name: z.string() })),
  /** By check. As the filter `pointId` of reports, either id finds the check in every template. */
  topNonConformities: z.array(
    z.object({
      pointId: z.string(),
      checkId: z.string().optional(),
      label: localizedTextSchema,
      count: z.int(),
    }),
  ),
  openActions: z.int(),
  overdueActions: z.int(),
  actionCounts: z.array(z.object({ kind: actionKindSchema, status: actionStatusSchema, count: z.int() })),
});
export type Kpis = z.infer<typeof kpisSchema>;
