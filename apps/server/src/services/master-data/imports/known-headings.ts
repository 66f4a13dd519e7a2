/** What people call each column, the likeliest first. Each field's own id and labels come before these. */
// prettier-ignore
export const KNOWN_HEADINGS = {
  plate: 'plate no, number plate, licence plate, licence plate no, registration, registration no, registration plate, vehicle registration, vehicle reg, reg, reg no, rego, VRM, VRN, n° immatriculation, plaque immatriculation, plaque, immat, matricule, matrícula, Kennzeichen, licence no, licence, tag no',
  type: 'vehicle type, type de véhicule, body type, genre, catégorie, category, kind',
  carrierId: 'carrier name, haulier, hauler, transporter, transport company, nom du transporteur, company, société, entreprise, operator, contractor, employer, employeur, prestataire, owner',
  fleetNumber: 'fleet no, unit no, truck no, vehicle no, asset no, asset id, unit id, equip id, equipment id, n° de flotte, n° interne, code parc, parc',
  capacityLitres: 'capacity, tank capacity, volume, capacité citerne, contenance, litres, liters',
  permittedMassKg: 'GVW, GVWR, GVM, MAM, gross weight, gross vehicle weight, max weight, maximum mass, PTAC, poids total autorisé, masse maximale',
  axles: 'axle count, no of axles, nombre d’essieux',
  compartments: 'compartment count, no of compartments, nombre de compartiments',
  usualTrailerId: 'trailer plate, trailer, immatriculation remorque, remorque',
  usualDriverId: 'driver, driver name, conducteur, chauffeur',
  blockedReason: 'block reason, blocked reason',
  archived: 'inactive, inactif',
  active: 'actif',
  ownFleet: 'own, in-house, flotte interne, interne',
  alertEmails: 'alert email, email, emails, e-mail address, contact email, mail, courriel, courriels, adresse e-mail',
  phone: 'phone no, telephone no, tel, mobile, contact phone, portable',
  fullName: 'driver name, driver, name, nom du conducteur, nom du chauffeur, nom et prénom, nom prénom, conducteur, chauffeur, last name, surname, family name, nom de famille, nom',
  firstName: 'given name, forename',
  licenceNo: 'driving licence no, driver licence no, driver’s licence no, n° permis de conduire, driving licence, driver’s licence, permis de conduire, licence, permis',
  licenceExpiry: 'driving licence expiry, driver licence expiry, driver’s licence expiry, validité permis de conduire, expiry',
  branchId: 'branch name, succursale, établissement',
  lat: 'latitud, GPS latitude, GPS lat, Breitengrad, point y, y',
  lng: 'lon, long, longitud, GPS longitude, GPS lon, Längengrad, point x, x',
  position: 'coordinates, GPS, GPS position, lat lon, lat long, lat lng, coordonnées, coordonnées GPS',
  unNumber: 'UN, UN code, UN id, ONU, code ONU, n° UN',
  hazardClass: 'ADR class, classe ADR, danger class, DG class, class, classe',
};

// prettier-ignore
export const NAME_HEADINGS = {
  carriers: 'carrier, carrier name, haulier, company, company name, transporteur, nom du transporteur, raison sociale, société, entreprise',
  depots: 'depot name, depot, site name, site, terminal, nom du dépôt, nom du site, libellé, libel, rótulo',
  products: 'product name, product, proper shipping name, nom du produit, produit, désignation, libellé, substance, description',
};
