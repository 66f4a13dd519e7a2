import { alertSchema, LIVE_CLOSE_CODES, STAFF, type LiveChange, type LiveEvent } from '@loadgate/shared';
import { throttle, type ThrottledFunction } from 'es-toolkit';
import pLimit from 'p-limit';
import type { Resources } from '../../context';
import { accountsOf, authenticate } from '../access/authenticate';
import { canSee, receivesAlert, worksIn, type Person } from '../access/policy';
import { LIVE_CHANNEL, type LiveNotice, type VoidedReport } from '../support/live-notices';
import { RequestError } from '../support/request-error';
import { loadAlerts } from './alerts';

/** Every tablet fetches when it hears of a change, so a burst of changes is announced once a second. */
const CHANGE_INTERVAL_MS = 1000;
/** The Gate screen must follow within a second, its own fetch included. */
const PASS_INTERVAL_MS = 500;

export interface LiveSocket {
  send(message: string): void;
  close(code: number): void;
}

interface Listener {
  socket: LiveSocket;
  caller: Person;
  wantsChanges: boolean;
  throttled: Map<LiveChange, ThrottledFunction<() => void>>;
}

function tellOfChange({ socket, wantsChanges }: Listener, what: LiveChange) {
  if (wantsChanges) socket.send(JSON.stringify({ type: 'changed', what } satisfies LiveEvent));
}

function tellThrottled(listener: Listener, what: LiveChange) {
  const intervalMs = what === 'passes' ? PASS_INTERVAL_MS : CHANGE_INTERVAL_MS;
  const tell = listener.throttled.get(what) ?? throttle(() => tellOfChange(listener, what), intervalMs);
  listener.throttled.set(what, tell);
  tell();
}

/** Tells this process's open sockets of the alerts and changes that any process commits. */
export async function startLiveHub(ctx: Resources) {
  const byOrganisation = new Map<string, Set<Listener>>();
  const socketsOfUser = new Map<string, number>();
  const everyone = () => [...byOrganisation.values()].flatMap((listeners) => [...listeners]);

  function add(listener: Listener) {
    const { id, orgId } = listener.caller;
    const open = socketsOfUser.get(id) ?? 0;
    if (open >= ctx.config.MAX_SOCKETS_PER_USER) throw new RequestError(503, 'overloaded');
    socketsOfUser.set(id, open + 1);
    byOrganisation.set(orgId, (byOrganisation.get(orgId) ?? new Set<Listener>()).add(listener));
  }

  function remove(listener: Listener) {
    const { id, orgId } = listener.caller;
    const listeners = byOrganisation.get(orgId);
    if (!listeners?.delete(listener)) return;
    for (const tell of listener.throttled.values()) tell.cancel();
    if (listeners.size === 0) byOrganisation.delete(orgId);
    const open = socketsOfUser.get(id) ?? 0;
    if (open > 1) socketsOfUser.set(id, open - 1);
    else socketsOfUser.delete(id);
  }

  function disconnect(listener: Listener, code: number) {
    remove(listener);
    listener.socket.close(code);
  }

  // Whatever may have been missed, the app gets by refetching when it reconnects.
  const disconnectAll = () =>
    everyone().forEach((listener) => disconnect(listener, LIVE_CLOSE_CODES.reconnect));

  async function recheck(listeners: Listener[]) {
    if (listeners.length === 0) return;
    const accounts = await accountsOf(
      ctx.db,
      listeners.map(({ caller }) => caller.sessionId),
    );
    listeners.forEach((listener, index) => {
      const account = accounts[index];
      if (!account?.active)
        return disconnect(listener, account ? LIVE_CLOSE_CODES.disabled : LIVE_CLOSE_CODES.notSignedIn);
      listener.caller = account;
      tellOfChange(listener, 'profile');
    });
  }

  async function deliver(alertIds: string[]) {
    if (alertIds.length === 0) return;
    for (const alert of await loadAlerts(ctx.db, alertIds)) {
      const message = JSON.stringify({ type: 'alert', alert: alertSchema.parse(alert) } satisfies LiveEvent);
      for (const { socket, caller } of byOrganisation.get(alert.orgId) ?? [])
        if (receivesAlert(caller, alert)) socket.send(message);
    }
  }

  /** Inspectors hear of it too, since their tablets may carry answers over from the report. */
  function tellOfVoiding(report: VoidedReport) {
    const { inspectionId, plate } = report;
    const message = JSON.stringify({ type: 'voided', inspectionId, plate } satisfies LiveEvent);
    for (const { socket, caller, wantsChanges } of byOrganisation.get(report.orgId) ?? [])
      if (wantsChanges && canSee(caller, report)) socket.send(message);
  }

  function tellStaff({ changed, orgId, branchId }: Extract<LiveNotice, { changed: LiveChange }>) {
    for (const listener of byOrganisation.get(orgId) ?? []) {
      const { caller } = listener;
      if (branchId ? worksIn(caller, { orgId, branchId }) : STAFF.includes(caller.role))
        tellThrottled(listener, changed);
    }
  }

  // Notices come in commit order and are handled in turn, changes of access first. So no alert raised
  // after someone has lost access can reach them.
  const notices: LiveNotice[] = [];
  const inTurn = pLimit(1);

  async function handleWaiting() {
    const waiting = notices.splice(0, 1000);
    const changed = new Set(waiting.flatMap((notice) => ('accessOf' in notice ? notice.accessOf : [])));
    if (changed.size > 0) await recheck(everyone().filter(({ caller }) => changed.has(caller.id)));
    for (const notice of waiting) if ('changed' in notice) tellStaff(notice);
    for (const notice of waiting) if ('voided' in notice) tellOfVoiding(notice.voided);
    await deliver(
      waiting.flatMap((notice) =>
        'alertId' in notice && byOrganisation.has(notice.orgId) ? notice.alertId : [],
      ),
    );
  }

  function onNotice(payload: string) {
    // Only our own servers write to the channel.
    notices.push(JSON.parse(payload) as LiveNotice);
    inTurn(handleWaiting).catch((err: unknown) => {
      ctx.log.warn({ err }, 'live alerts interrupted');
      disconnectAll();
    });
  }

  await ctx.database.listen(LIVE_CHANNEL, onNotice, disconnectAll);

  return {
    /** Throws the same errors as an HTTP request with this token. Returns the function that removes the socket. */
    async join(socket: LiveSocket, accessToken: string, wantsChanges: boolean): Promise<() => void> {
      const caller = await authenticate(ctx, accessToken);
      const listener: Listener = { socket, wantsChanges, caller, throttled: new Map() };
      add(listener);
      try {
        // Again, in case their access changed just before the listener was added.
        listener.caller = await authenticate(ctx, accessToken);
      } catch (error) {
        remove(listener);
        throw error;
      }
      socket.send(JSON.stringify({ type: 'ready' } satisfies LiveEvent));
      return () => remove(listener);
    },
    async stop() {
      disconnectAll();
      // Waits for the notices that are being handled.
      await inTurn(() => undefined);
    },
  };
}
