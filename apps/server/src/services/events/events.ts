import type { InspectionResult } from '@loadgate/shared';
import type { Db } from '../../database/connection';

/**
 * What each event carries. A waiting job stores its event, also across an upgrade, so a released field keeps its name
 * and a new one is optional. Jobs queued by 0.2.0 have no `type`.
 */
interface EventFields {
  inspectionReceived: { inspectionId: string; orgId: string; branchId: string; result: InspectionResult };
  alertRaised: { alertId: string; orgId: string };
  /** An alert has one of these for each recipient, so that retrying one sends nothing twice to the others. */
  mailDue: { alertId: string; to: string };
  pushDue: { alertId: string; token: string };
  /** The report waits for no more files: the last one has arrived, or a manager has closed it. */
  reportCompleted: { inspectionId: string };
  /** A manager has asked again for a PDF that was set aside. */
  pdfRetried: { inspectionId: string };
  /** A pass was marked as loaded. A marking made offline may arrive before its inspection, or be the second. */
  passUsed: { loadingId: string; inspectionId: string; orgId: string; branchId: string; loadedAt: string };
  reportVoided: { inspectionId: string; orgId: string; branchId: string; carrierId: string; plate: string };
  /** One for each recipient, as for an alert. */
  voidMailDue: { inspectionId: string; to: string };
  voidPushDue: { inspectionId: string; token: string };
  recordsMerged: { orgId: string };
  /** A tablet in use has made no contact for a day. */
  tabletSilent: { tabletId: string };
  silenceMailDue: { tabletId: string; userId: string };
  silencePushDue: { tabletId: string; token: string };
}

export type EventType = keyof EventFields;

export type ServerEvent<Type extends EventType = EventType> = {
  [Each in Type]: { type: Each } & EventFields[Each];
}[Type];

/** Call it in the transaction that makes the events true: subscribers then react if and only if it commits. */
export type Publish = (tx: Db, events: ServerEvent[]) => Promise<void>;
