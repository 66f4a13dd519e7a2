import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FileTooLargeError, pickDocument } from './pick-file';
import { shareFile } from './share-file';
import { withUploadFile } from './upload-file';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const content = { bytes: new Uint8Array([1, 2, 3]), mimeType: 'application/pdf' };

test.each([
  ['Tanker [ADR] 50% a/b.pdf', 'Tanker -ADR- 50- a-b.pdf'],
  ['Contrôle.pdf', 'Contrôle.pdf'],
  [`${'ف'.repeat(200)}.pdf`, `${'ف'.repeat(50)}.pdf`],
])(
  'a shared file gets a name that both systems accept, and stays for the receiving app: %#',
  async (name, safe) => {
    await shareFile({ ...content, name });
    const [uri] = shareAsync.mock.lastCall;
    expect(decodeURIComponent(uri.split('/').at(-1))).toBe(safe);
    expect(await new File(uri).bytes()).toEqual(content.bytes);
  },
);

test('a file to upload is on disk while it is sent, and gone once that fails', async () => {
  let file;
  const sending = withUploadFile({ ...content, name: 'scan.pdf' }, async ({ uri, ...part }) => {
    file = new File(uri);
    expect([part, await file.bytes()]).toEqual([
      { name: 'scan.pdf', type: 'application/pdf' },
      content.bytes,
    ]);
    throw new Error('No signal');
  });
  await expect(sending).rejects.toThrow('No signal');
  expect(file.exists).toBe(false);
});

test("the picker's copy is removed, whether it is read or too large", async () => {
  const copy = new File(Paths.cache, 'picked.pdf');
  const pick = (size) => {
    copy.write(content.bytes);
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: copy.uri, name: 'a.pdf', mimeType: content.mimeType, size }],
    });
    return pickDocument([content.mimeType]);
  };
  expect([await pick(3), copy.exists]).toEqual([{ ...content, name: 'a.pdf' }, false]);
  await expect(pick(10 ** 9)).rejects.toThrow(FileTooLargeError);
  expect(copy.exists).toBe(false);
});
