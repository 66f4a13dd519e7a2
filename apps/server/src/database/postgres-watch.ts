import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { ReportFault } from './connection';
import { faultCode } from './database-faults';

// Silence is counted in ticks and not by the clock, so that a pause of this process is not blamed on the database.
const TICK_MS = 1000;
const SILENT_TICKS = 6;
/** Shorter once the whole database is silent, so that requests fail quickly during an outage. */
const SILENT_TICKS_IN_OUTAGE = 2;
const PROBE_TIMEOUT_MS = 2000;

interface Watched {
  /** The id of the connection's process in PostgreSQL; unknown until its first answer. */
  pid?: number;
  bytesRead: number;
  silentTicks: number;
}

const noAnswer = () => Object.assign(new Error('The database does not answer'), { code: 'ETIMEDOUT' });

// node-postgres always talks over a socket, plain or TLS.
const socketOf = (client: pg.Client) => client.connection.stream as Socket;
const awaitsAnswer = (client: pg.Client) => Reflect.get(client, 'readyForQuery') === false;

/** Closes a connection at once: a paused database would never confirm the close. */
export function hangUp(client: pg.Client) {
  void client.end();
  socketOf(client).destroy();
}

/** PostgreSQL is running but takes no new connection, as when it has too many. */
const isConnectionRefused = (error: unknown) =>
  error instanceof pg.DatabaseError && !/^(08|57)/.test(faultCode(error));

/**
 * Fails the queries that will never be answered, because the database is paused or their connection was lost on
 * the way. A time limit would cut off imports and backups too. So a connection of its own, the probe, asks
 * PostgreSQL every second which queries it is working on, and those may take as long as they need.
 */
export function watchConnections(settings: pg.ClientConfig, report: ReportFault) {
  const watched = new Map<pg.Client, Watched>();
  const stopping = new AbortController();
  let probe: pg.Client | undefined;
  let ticksSinceAnyAnswer = 0;
  const isOutage = () => ticksSinceAnyAnswer >= SILENT_TICKS;

  function tick() {
    ticksSinceAnyAnswer += 1;
    for (const [client, state] of watched) {
      const { bytesRead } = socketOf(client);
      const answered = bytesRead > state.bytesRead;
      if (answered) ticksSinceAnyAnswer = 0;
      state.bytesRead = bytesRead;
      state.silentTicks = answered || !awaitsAnswer(client) ? 0 : state.silentTicks + 1;
      if (state.silentTicks >= (isOutage() ? SILENT_TICKS_IN_OUTAGE : SILENT_TICKS))
        socketOf(client).destroy(noAnswer());
    }
  }

  function resetSilence(isWorking: (state: Watched) => boolean) {
    ticksSinceAnyAnswer = 0;
    for (const state of watched.values()) if (isWorking(state)) state.silentTicks = 0;
  }

  async function askWhoIsWorking(client: pg.Client) {
    const pids = [...watched.values()].flatMap(({ pid, silentTicks }) => (pid && silentTicks > 0 ? pid : []));
    const { rows } = await client.query<{ pid: number }>(
      `select pid from pg_stat_activity where pid = any($1) and state not like 'idle%'`,
      [pids],
    );
    resetSilence((state) => rows.some(({ pid }) => pid === state.pid));
  }

  async function keepProbing({ signal } = stopping) {
    while (!signal.aborted) {
      try {
        if (!probe) {
          probe = new pg.Client({ ...settings, query_timeout: PROBE_TIMEOUT_MS }).on('error', report);
          await probe.connect();
        }
        await askWhoIsWorking(probe);
      } catch (error) {
        if (isConnectionRefused(error)) resetSilence(() => true);
        if (probe) hangUp(probe);
        probe = undefined;
      }
      await sleep(TICK_MS, undefined, { ref: false });
    }
  }

  const timer = setInterval(tick, TICK_MS).unref();
  void keepProbing();

  return {
    /** The `stream` of a pool. During an outage, a request is refused at once instead of waiting to connect. */
    newSocket: () => {
      const socket = new Socket();
      if (isOutage()) process.nextTick(() => socket.destroy(noAnswer()));
      return socket;
    },
    /** Watches a connected client until it ends. */
    async add(client: pg.Client) {
      const state: Watched = { bytesRead: socketOf(client).bytesRead, silentTicks: 0 };
      watched.set(client, state);
      client.once('end', () => watched.delete(client));
      // The id that the client was given on connecting is made up when a pooler is in between.
      const { rows } = await client.query<{ pid: number }>('select pg_backend_pid() as pid');
      state.pid = rows[0]?.pid;
    },
    stop() {
      stopping.abort();
      clearInterval(timer);
      if (probe) hangUp(probe);
    },
  };
}

export type ConnectionWatch = ReturnType<typeof watchConnections>;
