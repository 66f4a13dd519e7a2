import { dayIn, wentUnanswered, type LiveChange, type Transport, type TabletStatus } from '@loadgate/shared';
import { createAccounts } from './accounts/accounts';
import { createConnection } from './accounts/connection';
import { createPins } from './accounts/pins';
import { createSession } from './accounts/session';
import { createSettings } from './accounts/settings';
import { createMasterCache } from './cache/master-data';
import { createSheetFiles } from './cache/sheet-files';
import { createDefectPhotos } from './defects/defect-photos';
import { followOpenDefects, type OpenDefects } from './defects/open-defects';
import { createServerDefects } from './defects/server-defects';
import { derive } from './derive';
import { followRecords } from './inspections/current-records';
import { createDrafts } from './inspections/drafts';
import { followEarlierVisits } from './inspections/earlier-visits';
import { followCarriedAnswers } from './inspections/follow-carried-answers';
import { createPinnedTemplates } from './inspections/pinned-templates';
import { createOutbox } from './inspections/outbox';
import { createQueue } from './inspections/queue';
import { createResends } from './inspections/resends';
import { createStuckNotices } from './inspections/stuck-notices';
import { createTurnAway } from './inspections/turn-away';
import { createUploader } from './inspections/uploader';
import { createPasses } from './passes/passes';
import type { Platform } from './platform';
import { withLargeRecords } from './storage/large-records';
import { createTabletStatus } from './tablet-status';
import { createBackground, oneAtATime, type Context } from './tasks';
import { createVersionedStore, NewerStoreError, VERSION_KEY } from './upgrades/versioned-store';
import { createUpkeep } from './upkeep';

const SYNC_EVERY_MS = 60_000;
const PROBE_EVERY_MS = 5000;
/** A single failure may only mean that the network has just gone, so it is not shown. */
const FAILURES_TO_SHOW = 2;
const TIDY_EVERY_MS = 3_600_000;
/** Late enough not to compete with the first screen. */
const FIRST_TIDY_MS = 15_000;

export type Device = ReturnType<typeof createDevice>;

/** One tablet: its users, their drafts, the upload queue and the caches, and what keeps these in sync. */
export function createDevice(platform: Platform) {
  const background = createBackground(platform);
  const timers = new Set<() => void>();
  let stopped = false;

  function schedule(run: () => void, delayMs: number) {
    if (stopped) return () => undefined;
    const cancelTimer = platform.schedule(() => {
      timers.delete(cancel);
      run();
    }, delayMs);
    const cancel = () => {
      timers.delete(cancel);
      cancelTimer();
    };
    timers.add(cancel);
    return cancel;
  }

  const versioned = createVersionedStore(withLargeRecords(platform), platform.tabs);
  const context: Context = { ...platform, records: versioned.records, background, schedule };

  function transportTo(address: string): Transport {
    const transport = platform.connect(address, () => session.store.getState().language);
    return async (route, request, accessToken) => {
      try {
        const reply = await transport(route, request, accessToken);
        connection.noteCall(address, true);
        return reply;
      } catch (error) {
        if (!request.signal?.aborted) connection.noteCall(address, !wentUnanswered(error));
        throw error;
      }
    };
  }

  const settings = createSettings(context);
  const accounts = createAccounts(context, settings, transportTo);
  const connection = createConnection(
    context,
    settings,
    accounts,
    () => {
      uploader.newRound();
      master.failures.setState({ count: 0 });
      void master.refresh();
      background.run(resends.check());
      background.run(checkEveryone());
    },
    (account): TabletStatus => statusFor(account),
  );
  const session = createSession(context, settings, accounts, () => background.run(connection.probe()));
  const pins = createPins(context, settings, accounts);
  const master = createMasterCache(context, settings, accounts, () => {
    background.run(sheetFiles.update());
    void passes.refresh();
    background.run(serverDefects.refresh().then(defectPhotos.update));
  });
  const serverDefects = createServerDefects(context, settings, accounts);
  const pinnedTemplates = createPinnedTemplates(context);
  const drafts = createDrafts(context, { settings, accounts, pinnedTemplates, master });
  const currentRecords = followRecords({ settings, accounts, master, drafts });
  const outbox = createOutbox(context, {
    settings,
    accounts,
    drafts,
    pinnedTemplates,
    currentRecords: {
      applyStored: (id) =>
        currentRecords
          .applyStored(id)
          .then(() => openDefects.applyStored(id))
          .then(() => carried.review()),
    },
    signPass: (...cleared): Promise<string | undefined> => passes.sign(...cleared),
    onQueued() {
      uploader.wake();
      background.run(sendStuckNotices());
    },
  });
  const carried: { review: () => void } = followCarriedAnswers({
    settings,
    master,
    drafts,
    entries: outbox.entries,
  });
  const earlierVisits = followEarlierVisits(context, {
    settings,
    accounts,
    master,
    drafts,
    outbox,
    reviewCarried: carried.review,
  });
  const uploader = createUploader(context, { settings, accounts, connection, pinnedTemplates, outbox });
  const resends = createResends(context, { accounts, connection, outbox, onQueued: uploader.wake });
  const sendStuckNotices = createStuckNotices(context, accounts, outbox);
  const queue = createQueue({ settings, accounts, outbox, uploader });
  const sheetFiles = createSheetFiles(context, { accounts, connection, master, pinnedTemplates, uploader });
  const openDefects: OpenDefects = followOpenDefects(context, {
    accounts,
    master,
    serverDefects,
    drafts,
    pinnedTemplates,
    outbox,
  });
  const defectPhotos = createDefectPhotos(context, { accounts, connection, serverDefects, drafts, uploader });
  const passes = createPasses(context, { settings, accounts, connection, master, outbox, openDefects });
  const statusFor = createTabletStatus(context, { settings, accounts, connection, drafts, outbox, passes });
  const upkeep = createUpkeep(context, {
    settings,
    accounts,
    drafts,
    pinnedTemplates,
    outbox,
    resends,
    sheetFiles,
    isUpgraded: versioned.isUpgraded,
  });
  const storedMaps = [settings.stored, accounts.stored, drafts.stored, outbox.entries, passes.markings];

  const network = derive([connection.store, session.store, master.failures], () => {
    const { serverAddress } = session.store.getState();
    const online = connection.isReachable(serverAddress);
    return {
      online,
      serverUnreachable: connection.isDown(serverAddress),
      syncFailing: online && master.failures.getState().count >= FAILURES_TO_SHOW,
    };
  });

  async function loadStored() {
    const keys = await context.records.keys();
    await Promise.all(storedMaps.map((map) => map.load(keys)));
    await outbox.recover(keys);
  }

  /** Learns who has been disabled, and revokes the tokens of those who signed out with no network. */
  const checkEveryone = oneAtATime(async () => {
    for (const account of accounts.stored.all()) {
      if (!account.signedIn) await background.attempt(accounts.revoke(account));
      else if (account.id !== accounts.active()?.id && connection.isReachable(account.serverAddress))
        await connection.checkIn(account);
    }
  });

  let cancelSync: (() => void) | undefined;
  function planSync() {
    cancelSync?.();
    // After a failure the next try comes soon, and each further one waits longer.
    const { count } = master.failures.getState();
    const whenReachable = count > 0 ? Math.min(count * PROBE_EVERY_MS, SYNC_EVERY_MS) : SYNC_EVERY_MS;
    cancelSync = schedule(() => void sync(), connection.allReachable() ? whenReachable : PROBE_EVERY_MS);
  }

  async function syncOnce() {
    planSync();
    carried.review();
    for (const map of storedMaps) background.run(map.saveUnsaved());
    const anyUnreadable =
      outbox.unreadable.getState().count > 0 ||
      storedMaps.some(({ store }) => store.getState().unreadable.length > 0);
    if (anyUnreadable) await background.attempt(loadStored());
    await connection.probe();
    uploader.countOutage();
    uploader.wake();
    if (!network.getState().online && master.store.getState().ready) return;
    background.run(checkEveryone().then(sendStuckNotices));
    background.run(passes.sendMarkings());
    background.run(resends.check());
    await master.refresh();
  }

  /** Asks the server now, and sends and fetches what there is. Never throws. */
  const sync = () => background.attempt(syncOnce());

  /** For an upgrade that a full disk cut short. */
  async function finishUpgrade() {
    if (versioned.isUpgraded()) return;
    await background.attempt(versioned.upgrade());
    if (versioned.isUpgraded() && !master.store.getState().ready) master.follow(true);
  }

  function tidyIn(delayMs: number) {
    schedule(() => {
      background.run(pins.noteTime().then(loadStored).then(finishUpgrade).then(upkeep.tidy));
      tidyIn(TIDY_EVERY_MS);
    }, delayMs);
  }

  const stopListening = platform.tabs.listen((key) => {
    if (key === VERSION_KEY) background.run(versioned.check().catch(stopIfStoreIsNewer));
    for (const part of [...storedMaps, master, serverDefects, passes, sheetFiles])
      background.run(part.onAnnounced(key));
  });

  function stop() {
    stopped = true;
    stopListening();
    for (const cancel of timers) cancel();
  }

  /** Stops for good once a newer version of the app has written to the store, as it may in another tab. */
  function stopIfStoreIsNewer(error: unknown) {
    background.note(error);
    if (!(error instanceof NewerStoreError)) return;
    stop();
    session.startUp.setState({ restored: false, failed: true, storeIsNewer: true });
  }

  async function start() {
    try {
      await background.attempt(versioned.upgrade());
      await versioned.check();
      await loadStored();
    } catch (error) {
      stopIfStoreIsNewer(error);
      session.startUp.setState({ failed: true });
      schedule(() => background.run(start()), PROBE_EVERY_MS);
      return;
    }
    master.follow();
    passes.follow();
    session.store.subscribe((now, before) => {
      master.follow();
      passes.follow();
      if (now.user && now.user.id !== before.user?.id) resume();
    });
    connection.store.subscribe(planSync);
    master.failures.subscribe(planSync);
    background.run(sheetFiles.load());
    tidyIn(FIRST_TIDY_MS);
    session.startUp.setState({ restored: true, failed: false });
    if (!accounts.active()) void sync();
  }

  /** For a return to the foreground, or a new network: whatever had failed gets five more attempts. */
  function resume() {
    uploader.newRound();
    resends.doubtAll();
    void sync();
  }

  return {
    session: {
      ...session,
      signIn: (credentials: Parameters<typeof session.signIn>[0]) =>
        session.signIn(credentials).then(passes.renewEndedKey),
    },
    pins,
    accounts: accounts.stored.store,
    network,
    master,
    drafts,
    defects: { applyStored: openDefects.applyStored, photo: defectPhotos.read },
    earlierVisits,
    outbox,
    turnAway: createTurnAway(context, { settings, accounts, master, drafts, outbox }),
    passes: passes.forScreens,
    queue,
    uploads: { store: uploader.store, progress: uploader.progress },
    sheetFiles: sheetFiles.store,
    sheetRevisions: pinnedTemplates.sheetRevisions,
    files: platform.files,
    /** For what other features keep, under folders of their own, which nothing here removes. */
    records: context.records,
    start: () => background.attempt(start()),
    sync,
    resume,
    /** The server has said that something changed. */
    noteChange(what: LiveChange) {
      const fetch = {
        profile: connection.probe,
        masterData: master.refreshRecords,
        passes: passes.refresh,
        defects: () => serverDefects.refresh().then(defectPhotos.update),
      };
      background.run(fetch[what]());
    },
    checkIn: () => background.attempt(connection.probe()),
    settled: background.settled,
    now: settings.now,
    deviceTime: () => platform.now(),
    isClockWrong: settings.isClockWrong,
    today: () => dayIn(session.store.getState().activeBranch?.timezone, settings.now()),

    /** As the current user, or as no one. */
    api() {
      const account = accounts.active();
      return account ? accounts.apiOf(account) : accounts.publicApi(settings.serverAddress());
    },

    async clearCache() {
      await loadStored();
      if (queue.store.getState().pending > 0) throw new Error('Uploads are pending');
      await upkeep.clear();
      master.follow(true);
    },

    stop,
  };
}
