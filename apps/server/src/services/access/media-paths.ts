// A file's path says whom it belongs to, which is all that the policy needs.

/** `name` ends in its extension. Files are spread over 256 folders, so that none needs a folder of its own. */
export const inspectionFilePath = (inspectionId: string, name: string) =>
  `inspections/${inspectionId.slice(-2)}/${inspectionId}_${name}`;

/** Sheet media and document scans, which all of the organisation's staff may read. */
export const libraryFilePath = (orgId: string, name: string) => `library/${orgId}/${name}`;

const ID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const OWNER = new RegExp(`^(?:inspections/[0-9a-f]{2}/(${ID})_|library/(${ID})/)`);

export function ownerOfPath(path: string): { inspectionId?: string; orgId?: string } {
  const [, inspectionId, orgId] = OWNER.exec(path) ?? [];
  return { inspectionId, orgId };
}
