import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A relay on loopback to a test's PostgreSQL. It can fall silent without closing anything, as a network can. */
export async function startDatabaseLink(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const connections = new Set<{ ends; sent: string }>();
  let paused = false;

  const join = ({ ends: [near, far] }) => near.pipe(far).pipe(near);
  const silence = ({ ends }) => ends.forEach((end) => end.unpipe().pause());

  const relay = createServer({ noDelay: true }, (near) => {
    const connection = { ends: [near, connect({ ...target, noDelay: true })], sent: '' };
    connections.add(connection);
    for (const end of connection.ends)
      end
        .on('error', () => undefined)
        .on('close', () => {
          connections.delete(connection);
          connection.ends.forEach((either) => either.destroy());
        });
    near.on('data', (bytes) => (connection.sent += bytes));
    join(connection);
    if (paused) silence(connection);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    /** New connections are accepted, and nothing is answered, as when the database's processes are stopped. */
    pause() {
      paused = true;
      connections.forEach(silence);
    },
    resume() {
      paused = false;
      connections.forEach(join);
    },
    /** Silences for good each open connection that has sent this text, and tells how many there were. */
    lose: (text = '') => [...connections].filter(({ sent }) => sent.includes(text)).map(silence).length,
    close() {
      relay.close();
      for (const { ends } of connections) ends.forEach((end) => end.destroy());
    },
  };
}
