import type { FieldDescriptor } from './field.types';
import { LIMITS } from './limits';

export const VEHICLE_TYPES = ['tractor', 'trailer', 'rigid', 'tanker'] as const;

/** UN classes and divisions. `none` says that the product is not dangerous; null, that nobody has said. */
// prettier-ignore
export const HAZARD_CLASSES = [
  'none', '1', '1.1', '1.2', '1.3', '1.4', '1.5', '1.6', '2', '2.1', '2.2', '2.3', '3',
  '4.1', '4.2', '4.3', '5.1', '5.2', '6.1', '6.2', '7', '8', '9',
] as const;

export const DOCUMENT_HOLDERS = [...VEHICLE_TYPES, 'driver', 'carrier'] as const;

const vehicleTypes = VEHICLE_TYPES.map((value) => ({ value, label: `vehicleType.${value}` }) as const);
const hazardClasses = HAZARD_CLASSES.map(
  (value) => ({ value, label: value === 'none' ? 'hazardClass.none' : 'hazardClass.numbered' }) as const,
);
const holders = DOCUMENT_HOLDERS.map((value) => ({
  value,
  label:
    value === 'driver' || value === 'carrier'
      ? (`holder.${value}` as const)
      : (`vehicleType.${value}` as const),
}));
const severities = (['remark', 'refusal'] as const).map(
  (value) => ({ value, label: `records.value.${value}` }) as const,
);
const severity = { type: 'choice', choices: severities, labelled: true } as const;
// A vehicle and its trailer together stay within the repeats of a section.
const countOnVehicle = {
  type: 'number',
  whole: true,
  max: LIMITS.sectionRepeats / 2,
  default: null,
} as const;

// prettier-ignore
const carrierId = { key: 'carrierId', type: 'link', to: 'carriers',
  headings: 'carrier name, haulier, hauler, transporter, transport company, nom du transporteur, company, société, entreprise, operator, contractor, employer, employeur, prestataire, owner' } as const;
const documents = { key: 'documents', type: 'documents', default: [], inFacts: true } as const;
/** The values of the fields that the organisation has added. */
const ownValues = { key: 'fields', type: 'ownValues', notInFiles: true } as const;
/** Set by a manager; while it is, every inspection gives "Do not load". */
// prettier-ignore
const blockedReason = { key: 'blockedReason', type: 'text', maxLength: 500, default: null, inFacts: true, merge: 'joinLines',
  headings: 'block reason, blocked reason' } as const;
/** Added at the gate by an inspector, and not yet approved by a manager. */
// prettier-ignore
const provisional = { key: 'provisional', type: 'yesNo', default: false, inFacts: true, notInFiles: true, merge: 'defaultWins' } as const;
// prettier-ignore
const archived = { key: 'archived', type: 'yesNo', default: false, merge: 'defaultWins', headings: 'inactive, inactif' } as const;

/**
 * Every field of every kind of record, in the order of an export. The first of a kind is what its records are called by.
 * Schemas, facts, forms, lists, history, search, merges, imports and exports are all made from this table.
 */
// prettier-ignore
export const MASTER_FIELDS = {
  vehicles: [
    { key: 'plate', type: 'text', format: 'plate', maxLength: 32, form: ['details', 1], searched: true, inFacts: true,
      headings: 'plate no, number plate, licence plate, licence plate no, registration, registration no, registration plate, vehicle registration, vehicle reg, reg, reg no, rego, VRM, VRN, n° immatriculation, plaque immatriculation, plaque, immat, matricule, matrícula, Kennzeichen, licence no, licence, tag no' },
    { key: 'type', type: 'choice', choices: vehicleTypes, form: ['details', 2], listColumn: 1, inFacts: true,
      headings: 'vehicle type, type de véhicule, body type, genre, catégorie, category, kind' },
    { ...carrierId, form: ['details', 3], listColumn: 3 },
    { key: 'fleetNumber', type: 'text', format: 'code', default: '',
      form: ['details', 1], listColumn: 2, searched: true, inFacts: true,
      headings: 'fleet no, unit no, truck no, vehicle no, asset no, asset id, unit id, equip id, equipment id, n° de flotte, n° interne, code parc, parc' },
    { key: 'capacityLitres', type: 'number', unit: 'litre', min: 0, max: 1_000_000, default: null,
      form: ['build', 2], inFacts: true,
      headings: 'capacity, tank capacity, volume, capacité citerne, contenance, litres, liters' },
    { key: 'permittedMassKg', type: 'number', unit: 'kilogram', min: 0, aboveMin: true, max: 1_000_000, default: null,
      form: ['build', 1], inFacts: true,
      headings: 'GVW, GVWR, GVM, MAM, gross weight, gross vehicle weight, max weight, maximum mass, PTAC, poids total autorisé, masse maximale' },
    { key: 'axles', ...countOnVehicle, min: 1, form: ['build', 1], inFacts: true,
      headings: 'axle count, no of axles, nombre d’essieux' },
    { key: 'compartments', ...countOnVehicle, min: 0, form: ['build', 2], inFacts: true,
      headings: 'compartment count, no of compartments, nombre de compartiments' },
    { key: 'compartmentLitres', type: 'capacities', default: null, hint: 'compartmentLitres', form: ['build', 4], inFacts: 'ifSet',
      headings: 'compartment capacities, compartment capacity, compartment sizes, compartment volumes, capacity per compartment, capacités des compartiments, capacité par compartiment, volumes des compartiments, compartimentage' },
    { key: 'usualTrailerId', type: 'link', to: 'vehicles', towedOnly: true, default: null, form: ['usual', 1],
      headings: 'trailer plate, trailer, immatriculation remorque, remorque' },
    { key: 'usualDriverId', type: 'link', to: 'drivers', default: null, form: ['usual', 1],
      headings: 'driver, driver name, conducteur, chauffeur' },
    ownValues, documents, blockedReason, provisional, archived,
  ],
  carriers: [
    { key: 'name', type: 'text', form: ['details', 1], searched: true, inFacts: true,
      headings: 'carrier, carrier name, haulier, company, company name, transporteur, nom du transporteur, raison sociale, société, entreprise' },
    { key: 'ownFleet', type: 'yesNo', default: false, hint: 'ownFleet', form: ['details', 2], listColumn: 1, inFacts: true,
      shownAs: { label: 'records.field.type', yes: 'records.field.ownFleet', no: 'records.value.partner' },
      headings: 'own, in-house, flotte interne, interne' },
    { key: 'alertEmails', type: 'emails', default: [], hint: 'alertEmails', form: ['details', 4], listColumn: 3,
      headings: 'alert email, email, emails, e-mail address, contact email, mail, courriel, courriels, adresse e-mail' },
    { key: 'phone', type: 'text', format: 'phone', default: '', hint: 'phone', form: ['details', 3], listColumn: 2, inFacts: true,
      headings: 'phone no, telephone no, tel, mobile, contact phone, portable' },
    ownValues, documents,
    // An archived carrier is an inactive one.
    { key: 'active', type: 'yesNo', default: true, merge: 'defaultWins', headings: 'actif' },
  ],
  drivers: [
    { key: 'fullName', type: 'text', format: 'person', form: ['details', 1], searched: true, inFacts: true,
      headings: 'driver name, driver, name, nom du conducteur, nom du chauffeur, nom et prénom, nom prénom, conducteur, chauffeur, last name, surname, family name, nom de famille, nom' },
    { ...carrierId, form: ['details', 2], listColumn: 1 },
    { key: 'licenceNo', type: 'text', format: 'code', form: ['details', 3], listColumn: 2, searched: true, inFacts: true,
      headings: 'driving licence no, driver licence no, driver’s licence no, n° permis de conduire, driving licence, driver’s licence, permis de conduire, licence, permis' },
    { key: 'licenceExpiry', type: 'date', form: ['details', 3], listColumn: 3, labelled: true, inFacts: true,
      headings: 'driving licence expiry, driver licence expiry, driver’s licence expiry, validité permis de conduire, expiry' },
    ownValues, documents, blockedReason, provisional, archived,
  ],
  depots: [
    { key: 'name', type: 'text', form: ['details', 1], searched: true, inFacts: true,
      headings: 'depot name, depot, site name, site, terminal, nom du dépôt, nom du site, libellé, libel, rótulo' },
    { key: 'branchId', type: 'branch', form: ['details', 2], listColumn: 1,
      headings: 'branch name, succursale, établissement' },
    { key: 'lat', type: 'number', unit: 'lat', min: -90, max: 90, default: null, form: ['position', 1], listColumn: 2, inFacts: true,
      headings: 'latitud, GPS latitude, GPS lat, Breitengrad, point y, y' },
    { key: 'lng', type: 'number', unit: 'lng', min: -180, max: 180, default: null, form: ['position', 1], listColumn: 3, inFacts: true,
      headings: 'lon, long, longitud, GPS longitude, GPS lon, Längengrad, point x, x' },
    archived,
  ],
  products: [
    { key: 'name', type: 'text', form: ['details', 1], searched: true, inFacts: true,
      headings: 'product name, product, proper shipping name, nom du produit, produit, désignation, libellé, substance, description' },
    { key: 'unNumber', type: 'text', format: 'digits', maxLength: 12, default: '',
      form: ['details', 2], listColumn: 1, labelled: true, searched: true, inFacts: true,
      headings: 'UN, UN code, UN id, ONU, code ONU, n° UN' },
    { key: 'hazardClass', type: 'choice', choices: hazardClasses, default: null, form: ['details', 2], listColumn: 2, inFacts: true,
      headings: 'ADR class, classe ADR, danger class, DG class, class, classe' },
    // Mercury is 13.6, so a figure in kg/m³ is refused.
    { key: 'densityKgPerLitre', type: 'number', min: 0.01, max: 14, default: null, hint: 'densityKgPerLitre',
      form: ['details', 3], listColumn: 3, labelled: true, inFacts: 'ifSet',
      headings: 'density, density at 15 °C, specific gravity, relative density, SG, densité, densité à 15 °C, masse volumique' },
    ownValues, archived,
  ],
  documentTypes: [
    { key: 'name', type: 'localizedText', form: ['details', 1], searched: true },
    { key: 'appliesTo', type: 'choices', choices: holders, form: ['details', 2], listColumn: 1 },
    { key: 'warningDays', type: 'number', whole: true, min: 0, max: 730, default: 30, hint: 'warningDays', form: ['atGate', 3] },
    { key: 'whenExpired', ...severity, default: 'refusal', form: ['atGate', 1], listColumn: 2 },
    { key: 'whenMissing', ...severity, default: 'remark', hint: 'whenMissing', form: ['atGate', 2], listColumn: 3 },
    { key: 'onlyWhereAsked', type: 'yesNo', default: false, hint: 'onlyWhereAsked', form: ['atGate', 0], listColumn: 4, labelled: true },
    archived,
  ],
} as const satisfies Record<string, readonly FieldDescriptor[]>;
