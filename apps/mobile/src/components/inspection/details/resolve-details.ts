import {
  askedGaps,
  chosenAtGate,
  draftLoad,
  withheldTemplates,
  withSupplied,
  type DraftFields,
  type MasterData,
} from '@loadgate/offline';
import {
  factsFrom,
  fitsAsWellAsAny,
  fitsLoad,
  fitsUnits,
  isSameVersion,
  loadsOf,
  metresBetween,
  positionOf,
  snapshotOf,
  templateFits,
  type Depot,
  type Position,
  fieldsUsedBy,
} from '@loadgate/shared';
import { followUpOf } from './follow-up';
import { hasAnswers } from './subject-changes';

export interface GateContext {
  master: MasterData;
  branchId: string;
  position: Position | null | undefined;
  remembered: { depotId: string | undefined; templateId: string | undefined };
}

function nearestOf(depots: Depot[], here: GateContext['position']) {
  const placed = depots.flatMap((depot) => {
    const position = positionOf(depot);
    return here && position ? [{ depot, metres: metresBetween(here, position) }] : [];
  });
  return placed.sort((a, b) => a.metres - b.metres)[0];
}

const onlyOne = <Item>(items: Item[]) => (items.length === 1 ? items[0] : undefined);

/** What Step 1 shows: the inspector's choices, with defaults wherever they made none. */
export function resolveDetails(fields: DraftFields, { master, branchId, position, remembered }: GateContext) {
  const { vehicle, trailer, driver } = chosenAtGate(fields, master);
  const carrier = master.carriers.get(fields.carrierId);
  const product = master.products.get(fields.productId);

  const depots = master.depots.all.filter(
    (depot) => depot.branchId === branchId && (!depot.archived || depot.id === fields.depotId),
  );
  const nearest = nearestOf(depots, position);
  const depotWith = (id: string | null | undefined) => depots.find((depot) => depot.id === id);
  const depot =
    depotWith(fields.depotId) ?? depotWith(remembered.depotId) ?? onlyOne(depots) ?? nearest?.depot;

  const unitTypes = [vehicle?.type, trailer?.type].filter((type) => type !== undefined);
  const load = draftLoad({ ...fields, productId: product?.id ?? null }, { vehicle, trailer }, master);
  const { compartmentProducts } = load;
  const loads = loadsOf(product?.id, { product: product ?? null, compartmentProducts });
  const templates = master.templates.all.filter(
    (template) => templateFits(template, branchId, unitTypes) && fitsLoad(template, ...loads),
  );
  const templateWith = (id: string | undefined) => templates.find((template) => template.id === id);
  // Where the right template may be one that needs a newer app, no other is chosen unasked.
  const needsNewerApp = withheldTemplates(master.unreadable, branchId, unitTypes).length > 0;
  const lastUsed = templateWith(remembered.templateId);
  const proposed =
    lastUsed && fitsAsWellAsAny(lastUsed, templates, unitTypes, ...loads) ? lastUsed : onlyOne(templates);
  const offered = templateWith(fields.template?.id) ?? (needsNewerApp ? undefined : proposed);
  // Answers belong to the version that they were given on.
  const answered = hasAnswers(fields) ? fields.template : null;
  const template = answered ?? (offered && snapshotOf(offered));
  const onRecordAs = master.templates.get(template?.id);
  const current = onRecordAs && template && isSameVersion(onRecordAs, template) ? onRecordAs : undefined;
  const templateVehicleTypes = current?.vehicleTypes ?? fields.templateVehicleTypes;
  const templateLoads = current
    ? { hazardClasses: current.hazardClasses, productIds: current.productIds }
    : fields.templateLoads;

  const documentTypes = master.documentTypes.all;
  const onRecord =
    vehicle && carrier && driver && depot && (trailer || !fields.trailerId)
      ? factsFrom({
          vehicle,
          trailer: trailer ?? null,
          carrier,
          driver,
          depot,
          product: product ?? null,
          compartmentProducts,
          documentTypes,
          ownFields: template && fieldsUsedBy(template.sections, master.ownFields.all),
        })
      : undefined;
  // Gaps are those of the records, so that a question stays in view once it is answered.
  const gaps = onRecord && template ? askedGaps(template.sections, onRecord, fields.supplied) : [];
  const facts = onRecord && withSupplied(onRecord, gaps, fields.supplied);
  const suitsLoad = fitsLoad(templateLoads, ...(facts ? loadsOf(product?.id, facts) : loads));

  return {
    vehicle,
    trailer,
    driver,
    carrier,
    product,
    load,
    depots,
    depot,
    nearest,
    unitTypes,
    needsNewerApp,
    templates,
    template,
    templateVehicleTypes,
    templateLoads,
    suitsLoad,
    suited: suitsLoad && fitsUnits(templateVehicleTypes, unitTypes),
    follows: followUpOf(fields, [vehicle?.plate, trailer?.plate]),
    gaps,
    onRecord,
    facts,
  };
}

export type Details = ReturnType<typeof resolveDetails>;

export interface DetailsProps {
  fields: DraftFields;
  details: Details;
  master: MasterData;
  /** Whether Next was pressed, after which a missing choice is an error. */
  checked: boolean;
  onChange: (changes: Partial<DraftFields>) => void;
}
