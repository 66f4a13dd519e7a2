import { z } from 'zod';
import type { Translate } from '../i18n/translator';
import { idSchema, localizedTextSchema } from '../types/common.types';
import { findingSchema } from '../types/inspection.types';
import { heldDocumentSchema } from '../types/field-schema';
import { DOCUMENT_HOLDERS } from '../types/master-fields';
import {
  masterRecordsSchema,
  syncEntitySchema,
  vehicleHistorySchema,
  type SyncEntity,
  type UnreadableRecord,
} from '../types/sync.types';

// One record that cannot be read must not hold up a sync page, and leaving it out could clear a truck: a blocked one
// would be typed in as unlisted, and a document would go unchecked. So it is replaced by its strictest reading.

type Fields = Record<string, unknown>;

const NO_ID = '00000000-0000-0000-0000-000000000000';
const LONG_AGO = '1970-01-01';
const LONG_AGO_INSTANT = `${LONG_AGO}T00:00:00.000Z`;

const fieldsOf = (value: unknown): Fields => z.record(z.string(), z.unknown()).safeParse(value).data ?? {};
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const textsOf = (value: unknown) => listOf(value).filter((item) => typeof item === 'string');

/** Keeps each field that can be read. Any other takes its fallback or, with none, its default. */
function fieldByField({ shape }: z.ZodObject<Record<string, z.ZodType>>, record: unknown, fallbacks: Fields) {
  const fields = fieldsOf(record);
  const read = ([name, schema]: [string, z.ZodType]) => {
    const parsed = schema.safeParse(fields[name]);
    return [name, parsed.success ? parsed.data : fallbacks[name]] as const;
  };
  return Object.fromEntries(Object.entries(shape).map(read));
}

const schemaOf = (entity: SyncEntity) => masterRecordsSchema.shape[entity].element;

export const canReadRecord = (entity: SyncEntity, record: unknown) =>
  schemaOf(entity).safeParse(record).success;

export function describeUnreadable(entity: SyncEntity, record: unknown): UnreadableRecord {
  const { id, plate, fullName, name, title, archived, branchIds, vehicleTypes } = fieldsOf(record);
  const label = plate ?? fullName ?? name ?? title;
  return {
    entity,
    id: idSchema.safeParse(id).data ?? NO_ID,
    name: typeof label === 'string' ? { und: label } : (localizedTextSchema.safeParse(label).data ?? {}),
    archived: archived === true,
    branchIds: textsOf(branchIds),
    vehicleTypes: textsOf(vehicleTypes),
  };
}

/** A truck or driver is blocked, a document has expired, and a product's hazard class is asked at the gate. */
function strictestReading({ entity, id }: UnreadableRecord, record: unknown, t: Translate): Fields {
  const fields = fieldsOf(record);
  const documents = listOf(fields.documents).map((held) =>
    fieldByField(heldDocumentSchema, held, { typeId: NO_ID, expiresOn: LONG_AGO }),
  );
  const holders = DOCUMENT_HOLDERS.filter((holder) => textsOf(fields.appliesTo).includes(holder));
  const unnamed = id.slice(0, 8);
  const reading = fieldByField(schemaOf(entity), record, {
    id,
    orgId: NO_ID,
    revision: 0,
    updatedAt: LONG_AGO_INSTANT,
    carrierId: NO_ID,
    name: entity === 'documentTypes' ? { und: unnamed } : unnamed,
    plate: unnamed,
    fullName: unnamed,
    licenceNo: unnamed,
    licenceExpiry: LONG_AGO,
    type: 'rigid',
    documents: documents.slice(0, 100),
    appliesTo: holders.length > 0 ? holders : DOCUMENT_HOLDERS,
    whenExpired: 'refusal',
    whenMissing: 'refusal',
  });
  if ('blockedReason' in reading) reading.blockedReason ??= t('sync.update.blockedReason');
  // The document applies only to vehicle types that this app does not know. Such vehicles are blocked anyway.
  if (entity === 'documentTypes' && holders.length === 0 && textsOf(fields.appliesTo).length > 0)
    reading.archived = true;
  return reading;
}

/**
 * Dropped when unreadable: a partly read template could clear a truck, and no verdict depends on sheets or depots.
 * Without its field a value is unknown, which hides no point.
 */
const LEFT_OUT: readonly SyncEntity[] = ['templates', 'sheets', 'depots', 'ownFields'];

export function salvageMasterPage(reply: unknown, t: Translate): unknown {
  const page = fieldsOf(reply);
  const isOfKnownKind = (item: unknown) => syncEntitySchema.safeParse(fieldsOf(item).entity).success;
  const removed = listOf(page.removed).filter(isOfKnownKind);
  const unreadable = listOf(page.unreadable).filter(isOfKnownKind);
  const salvaged: Fields = { ...page, removed, unreadable };

  for (const entity of syncEntitySchema.options) {
    if (!Array.isArray(page[entity])) continue;
    salvaged[entity] = listOf(page[entity]).flatMap((record) => {
      if (canReadRecord(entity, record)) return [record];
      const described = describeUnreadable(entity, record);
      unreadable.push({ ...described, record });
      if (!LEFT_OUT.includes(entity)) return [strictestReading(described, record, t)];
      removed.push({ entity, id: described.id });
      return [];
    });
  }
  return salvaged;
}

/** An unknown result is shown as "Do not load", and an unreadable defect keeps its label and comment. */
export function salvageHistoryPage(reply: unknown): unknown {
  const page = fieldsOf(reply);
  const defectFallbacks = {
    kind: 'answer',
    pointId: '',
    instance: '',
    critical: true,
    label: {},
    comment: '',
  };
  const items = listOf(page.items).map((item) =>
    fieldByField(vehicleHistorySchema, item, {
      id: NO_ID,
      inspectionId: NO_ID,
      submittedAt: LONG_AGO_INSTANT,
      result: 'fail',
      openDefects: listOf(fieldsOf(item).openDefects).map((defect) =>
        fieldByField(findingSchema, defect, defectFallbacks),
      ),
    }),
  );
  return Array.isArray(page.items) ? { ...page, items } : page;
}
