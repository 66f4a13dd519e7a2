import { z } from 'zod';
import { calendarDateSchema, idSchema, instantSchema, languageSchema, pageQuerySchema } from './common.types';
import { factsSchema } from './facts.types';
import { findingSchema, resultSchema, submissionSchema } from './inspection.types';
import { passSchema } from './pass.types';
import { templateSnapshotSchema } from './template.types';

/** See `flagInspection`. */
export const INSPECTION_FLAGS = ['far', 'fast'] as const;
export type InspectionFlag = (typeof INSPECTION_FLAGS)[number];

export const reportFiltersSchema = z.object({
  from: calendarDateSchema.optional(),
  to: calendarDateSchema.optional(),
  branchId: idSchema.optional(),
  depotId: idSchema.optional(),
  carrierId: idSchema.optional(),
  /** As vehicle or as trailer. */
  vehicleId: idSchema.optional(),
  plate: z.string().max(64).optional(),
  driverId: idSchema.optional(),
  productId: idSchema.optional(),
  inspectorId: idSchema.optional(),
  result: resultSchema.optional(),
  templateId: idSchema.optional(),
  /** Reports with a NOK on this point. */
  pointId: z.string().max(100).optional(),
  /** For staff only. */
  flag: z.enum(INSPECTION_FLAGS).optional(),
});
export type ReportFilters = z.infer<typeof reportFiltersSchema>;
export const reportQuerySchema = reportFiltersSchema.extend(pageQuerySchema.shape);

export const voidedSchema = z.object({ at: instantSchema, byName: z.string(), reason: z.string() });

export const reportSummarySchema = z.object({
  id: idSchema,
  branchId: idSchema,
  depotId: idSchema,
  vehicleId: idSchema,
  trailerId: idSchema.nullable(),
  carrierId: idSchema,
  driverId: idSchema,
  templateId: idSchema,
  templateVersion: z.int(),
  inspectorId: idSchema,
  submittedAt: instantSchema,
  receivedAt: instantSchema,
  status: z.enum(['draft', 'submitted', 'synced']),
  result: resultSchema,
  plate: z.string(),
  trailerPlate: z.string().nullable(),
  carrierName: z.string(),
  driverName: z.string(),
  depotName: z.string(),
  findingCount: z.int(),
  /** Sent to staff only. */
  flags: z.array(z.enum(INSPECTION_FLAGS)).optional(),
  voided: voidedSchema.optional(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

/** Paths are null until the file arrives, and while it is lost. */
export const reportFileSchema = z.object({
  id: idSchema,
  originalPath: z.string().nullable(),
  annotatedPath: z.string().nullable(),
});
export type ReportFile = z.infer<typeof reportFileSchema>;

/** Whole in itself: it needs no master data to be shown. */
export const reportSchema = submissionSchema.omit({ media: true, onBehalfOf: true, origin: true }).extend({
  ...reportSummarySchema.shape,
  orgId: idSchema,
  branchName: z.string(),
  timezone: z.string(),
  inspectorName: z.string(),
  /** The inspector's language on receipt, then the organisation's: the PDF is set in these. */
  languages: z.array(languageSchema),
  /** The manager who sent it on the inspector's behalf. */
  sentByName: z.string().nullable(),
  /** What the inspector saw at the gate. The report says so where it differs from `result`. */
  deviceResult: resultSchema,
  evaluatedOn: calendarDateSchema,
  facts: factsSchema,
  template: templateSnapshotSchema,
  /** A restore took away something that it cites, so that comes from the device's own copy. */
  recovered: z.boolean().optional(),
  /** No sheet that the inspector saw was saved later. */
  sheetsSavedBy: instantSchema.optional(),
  findings: z.array(findingSchema),
  photos: z.array(reportFileSchema),
  signatures: z.array(reportFileSchema),
  /** The files that the server wants sent: those that never arrived, and those in `lostMedia`. */
  missingMedia: z.array(idSchema),
  /** Files that arrived, and were since found absent or damaged. The PDF does not wait for them. */
  lostMedia: z.array(idSchema).optional(),
  /** The manager who closed it with files marked as never received. */
  closedByName: z.string().nullable(),
  followedBy: z.array(
    z.object({
      id: idSchema,
      kind: z.enum(['replacement', 'repeat']),
      plate: z.string(),
      result: resultSchema,
    }),
  ),
  /** Where the truck was cleared. It may have ended since. */
  pass: passSchema.optional(),
  /** The voided reports that some of its answers were carried over from. */
  voidedSourceIds: z.array(idSchema).optional(),
  pdfPath: z.string().nullable(),
  /** The PDF kept failing, and is not tried again until a manager asks. */
  pdfSetAside: z.boolean().optional(),
  /** When the PDF was made again, because the first was lost. */
  pdfRemadeAt: instantSchema.optional(),
});
export type Report = z.infer<typeof reportSchema>;

export const voidingSchema = z.object({ reason: z.string().trim().min(1).max(500) });

/** The files that a report's PDF waits for: those that have yet to arrive, unless a manager has closed the report. */
export const awaitedMedia = ({ missingMedia, lostMedia = [], closedByName }: Report): string[] =>
  closedByName === null ? missingMedia.filter((id) => !lostMedia.includes(id)) : [];

/** `unconfirmed`: the mail server has not taken it so far. `notSetUp`: this server sends no mail. */
export const MAIL_STATES = ['sent', 'unconfirmed', 'noSuchAddress', 'notSetUp'] as const;

/** Who has an alert. Having it in the app does not mean having read it. */
export const alertReachSchema = z.object({
  /** The active managers of the branch, and the admins. */
  managerNames: z.array(z.string()),
  /** How many active users the carrier has. */
  carrierUsers: z.int(),
  mails: z.array(z.object({ address: z.string(), state: z.enum(MAIL_STATES) })),
});
export type AlertReach = z.infer<typeof alertReachSchema>;

const choices = z.array(z.object({ id: z.string(), name: z.string() }));
/** What a filter can be set to. Carrier users have no master data to pick from. */
export const reportChoicesQuerySchema = z.object({
  filter: z.enum(['branchId', 'depotId', 'carrierId', 'driverId', 'inspectorId', 'templateId', 'pointId']),
  search: z.string().max(100).default(''),
});
export const reportChoicesSchema = z.object({ items: choices });
