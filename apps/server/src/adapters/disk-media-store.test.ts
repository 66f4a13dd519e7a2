import { mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { openDiskMediaStore } from './disk-media-store';
import { readMedia } from './media-store';

let folder: string;
beforeEach(async () => void (folder = await mkdtemp(join(tmpdir(), 'loadgate-media-'))));
afterEach(() => rm(folder, { recursive: true }));

test('files are stored whole, listed and removed', async () => {
  const store = await openDiskMediaStore(folder);
  const versions = ['a', 'b', 'c'].map((letter) => Buffer.alloc(200_000, letter));
  await Promise.all([
    ...versions.map((bytes) => store.put('x/y/one.jpg', bytes)),
    store.put('two.png', versions[0]),
  ]);
  const stored = await readMedia(store, 'x/y/one.jpg');
  expect(versions.some((bytes) => bytes.equals(stored))).toBe(true);
  await store.remove('two.png');
  await store.remove('two.png');
  const listed = [];
  for await (const path of store.list()) listed.push(path);
  expect(listed).toEqual(['x/y/one.jpg']);
  for (const absent of ['two.png', 'x/y', 'x/y/one.jpg/deeper.jpg'])
    expect(await store.open(absent)).toBeUndefined();
});

test('no path leaves the store, and a failed write or a crash leaves nothing behind', async () => {
  const store = await openDiskMediaStore(folder);
  for (const path of ['../outside.jpg', '/outside.jpg', 'a/../../outside.jpg', ''])
    await expect(store.put(path, Buffer.from('x'))).rejects.toThrow('Not a media path');
  await store.put('taken/file.jpg', Buffer.from('x'));
  await expect(store.put('taken', Buffer.from('x'))).rejects.toThrow();

  const abandoned = join(folder, 'media/.incoming/abandoned');
  await writeFile(abandoned, 'half');
  await utimes(abandoned, 0, 0);
  await openDiskMediaStore(folder);
  expect(await readdir(join(folder, 'media/.incoming'))).toEqual([]);
});
