import { readMedia, type MediaStore } from '../adapters/media-store';
import { plainImage, setUpGate, uploadFiles } from './test-gate';
import type { TestServer } from './test-server';

/** Changes one byte in the middle, and returns how to put it right. */
export async function damage(media: MediaStore, path: string) {
  const bytes = (await readMedia(media, path))!;
  await media.put(
    path,
    bytes.map((byte, index) => (index === bytes.length >> 1 ? byte ^ 1 : byte)),
  );
  return () => media.put(path, bytes);
}

/** Deletes the file, and returns how to put it back. */
export async function lose(media: MediaStore, path: string) {
  const bytes = (await readMedia(media, path))!;
  await media.remove(path);
  return () => media.put(path, bytes);
}

/** An organisation with a file of each kind that the database can cite. */
export async function storeEveryKindOfFile(server: TestServer) {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.manager;
  const sent = await gate.submit({ nok: ['tyres'] });
  await uploadFiles(org.inspector, sent);
  await api.reports.pdf({ params: sent });
  const { photos, signatures, pdfPath } = await api.reports.get({ params: sent });

  const upload = async (colour: string) =>
    (await api.library.upload({ files: { file: new Blob([await plainImage('png', colour)]) } })).path;
  const [sheetFile, scan] = [await upload('blue'), await upload('green')];
  const sheet = await api.sheets.create({ body: { title: { en: 'Tyres' }, mediaPaths: [sheetFile] } });
  // Reports still show the earlier revision.
  await api.sheets.update({ params: sheet, body: { mediaPaths: [] } });
  const type = await api.documentTypes.create({ body: { name: { en: 'Permit' }, appliesTo: ['driver'] } });
  await api.drivers.update({
    params: gate.driver,
    body: { documents: [{ typeId: type.id, expiresOn: '2099-01-01', scanPath: scan }] },
  });

  const paths = {
    photo: photos[0]!.originalPath!,
    annotated: photos[0]!.annotatedPath!,
    signature: signatures[0]!.originalPath!,
    pdf: pdfPath!,
    sheetFile,
    scan,
  };
  return { org, gate, sent, paths };
}
