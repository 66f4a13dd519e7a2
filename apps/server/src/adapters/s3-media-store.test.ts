import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { openS3MediaStore } from './s3-media-store';

test('an upload is signed with its hash, has no header that older stores refuse, and waits behind no download', async () => {
  const uploads = [];
  const server = createServer(({ method, url, headers }, reply) => {
    // A download that never ends, as to a tablet on a slow link.
    if (method === 'GET') return void reply.writeHead(200, { 'content-length': 2 }).write('a');
    if (method === 'PUT') uploads.push({ url, headers });
    reply.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const store = await openS3MediaStore({
    S3_URL: `http://127.0.0.1:${server.address().port}`,
    S3_BUCKET: 'media',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  });
  const downloads = await Promise.all(Array.from({ length: 60 }, () => store.open('a/slow.jpg')));
  onTestFinished(() => {
    for (const { stream } of downloads) stream.destroy();
    server.close().closeAllConnections();
  });

  await store.put('a/b.jpg', Buffer.from('photo'));
  const [{ url, headers }] = uploads;
  expect(url).toMatch(/^\/media\/a\/b\.jpg/);
  expect(headers['x-amz-content-sha256']).toBe(createHash('sha256').update('photo').digest('hex'));
  expect(Object.keys(headers).join()).not.toMatch(/checksum|trailer/);
});
