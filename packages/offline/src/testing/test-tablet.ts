import { NetworkError, type Transport } from '@loadgate/shared';
import { sha256Of } from '@loadgate/shared/testing';
import { createDevice, type Device } from '../device';
import type { Platform } from '../platform';
import { singleTab } from '../tasks';
import { createDisk, storesOn } from './memory-storage';

/** A tablet whose disk, clock, timers and network are in the test's hands. */
export function createTestTablet(transport: Transport, build: (platform: Platform) => Device = createDevice) {
  const disk = createDisk();
  const timers = new Set<{ at: number; run: () => void }>();
  const listeners = new Set<(key: string) => void>();
  let open: Device[] = [];
  let life = { over: false, locks: singleTab() };
  let elapsed = 0;

  function platform(): Platform {
    const mine = life;
    const guard = () => {
      if (mine.over) throw new Error('The app was killed');
    };
    let listener: (key: string) => void;
    return {
      ...storesOn(disk, guard),
      tabs: {
        exclusively: mine.locks.exclusively,
        announce: (key) => listeners.forEach((other) => other !== listener && other(key)),
        listen(onChange) {
          listeners.add((listener = onChange));
          return () => listeners.delete(onChange);
        },
      },
      defaultServerAddress: 'http://127.0.0.1',
      deviceLanguage: 'en',
      connect: () => async (route, request, accessToken) => {
        guard();
        if (!tablet.online || tablet.serverDown) throw new NetworkError('No network');
        return transport(route, request, accessToken);
      },
      hasNetwork: () => tablet.online,
      now: () => Date.now() + tablet.clockOffset,
      schedule(run, delayMs) {
        const timer = { at: elapsed + delayMs, run };
        timers.add(timer);
        return () => timers.delete(timer);
      },
      newId: () => tablet.newId(),
      randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
      sha256: sha256Of,
      noteFailure: (code) => void (mine.over || tablet.failures.push(code)),
    };
  }

  const tablet = {
    disk,
    online: true,
    serverDown: false,
    clockOffset: 0,
    failures: [] as string[],
    newId: (): string => crypto.randomUUID(),

    /** As a tab that the test runs itself would. */
    announce: (key: string) => listeners.forEach((listener) => listener(key)),

    get device(): Device {
      return open[0];
    },

    get isRunning() {
      return open.length > 0;
    },

    /** Starts the app or, if it is running, opens another tab of it. */
    async open() {
      const device = build(platform());
      open.push(device);
      await device.start();
      return device;
    },

    /** Nothing that the app had under way reaches the disk or the network after this. */
    kill() {
      life.over = true;
      life = { over: false, locks: singleTab() };
      for (const device of open) device.stop();
      open = [];
    },

    async restart() {
      tablet.kill();
      await tablet.open();
      await tablet.settle();
      return tablet.device;
    },

    async settle() {
      // One tab's work can start another's.
      for (const device of [...open, ...open]) await device.settled();
    },

    /** Fires the timers that fall due in that time, each after the work of the last has ended. */
    async runTimers(durationMs: number) {
      const end = elapsed + durationMs;
      for (;;) {
        await tablet.settle();
        const [next] = [...timers].filter(({ at }) => at <= end).sort((a, b) => a.at - b.at);
        elapsed = next?.at ?? end;
        if (!next) return;
        timers.delete(next);
        next.run();
      }
    },

    async signIn({ email, password }: { email: string; password: string }) {
      await tablet.device.session.signIn({ email, password });
      await tablet.settle();
    },

    /** As the system reports it: with a hint to the app. */
    async setOnline(online: boolean) {
      tablet.online = online;
      for (const device of open) device.resume();
      await tablet.settle();
    },
  };
  return tablet;
}
