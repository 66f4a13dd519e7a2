export type { Account } from './accounts/accounts';
export { DAY_MS } from './accounts/clock';
export { PIN_DAYS, PIN_LENGTH, type PinOutcome } from './accounts/pins';
export type { SessionState } from './accounts/session';
export { driverMatches, plateMatches } from './cache/gate-matches';
export { gateDrivers, gateVehicles, type GateDriver, type GateVehicle } from './cache/gate-records';
export { localVisits } from './cache/local-visits';
export type { MasterData } from './cache/master-data';
export { countReadySheets, sheetFilePath } from './cache/sheet-files';
export type { Table } from './cache/table';
export { withheldTemplates } from './cache/unreadable';
export { latestHistory } from './cache/vehicle-history';
export { createDevice, type Device } from './device';
export { criticalNoks, holdsCriticalNok, shareAUnit } from './inspections/critical-nok';
export { EMPTY_FIELDS } from './inspections/draft';
export type {
  Draft,
  DraftFields,
  LocalMedia,
  UnlistedDriver,
  UnlistedUnit,
  WrongEntry,
} from './inspections/draft';
export { withLastReadings } from './cache/last-readings';
export { draftLoad, withCompartmentFilled } from './inspections/draft-load';
export { chosenAtGate } from './inspections/draft-facts';
export { followUpsOf } from './inspections/follow-ups';
export { needsManager, type LocalInspection, type QueueState, type UploadState } from './inspections/queue';
export { SIGNERS, statementOf, statementOn, validSignatures, type Signer } from './inspections/signatures';
export { strandedDefects, withoutDefect, type StrandedDefect } from './inspections/stranded-defects';
export {
  askedGaps,
  attributeQuestions,
  hasUnansweredGap,
  needsAnswer,
  withoutSupplied,
  withSupplied,
} from './inspections/supplied-facts';
export { asTurnedAway } from './inspections/turned-away-draft';
export type { PassQuery } from './passes/check-pass';
export type { FileStore, KeyValueStore, Platform, RecordStore, Tabs } from './platform';
export { SaveError } from './storage/save-error';
export { oneAtATime, singleTab } from './tasks';
export { hasUnreadableValue, isUnreadableValue, ownQuestions } from './inspections/supplied-values';
export { type FigureQuestion, figureQuestions, isFigureAmiss } from './inspections/supplied-figures';
