import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { enginePrograms } from '../../scripts/support/browser';

export interface Point {
  x: number;
  y: number;
}

/** One browser window, with a camera. Selenium gives it for WebKit, and Puppeteer for Firefox. */
export interface Engine {
  goto(url: string): Promise<unknown>;
  evaluate<Result>(script: (argument: string) => Result, argument?: string): Promise<Awaited<Result>>;
  /** Presses at the first point and lets go at the last: one point is a click. */
  press(path: Point[]): Promise<void>;
  type(text: string): Promise<void>;
  screenshot(): Promise<Uint8Array>;
  close(): Promise<void>;
}

export const WINDOW = { width: 1024, height: 900 };

export function programFrom(debianPackage: keyof ReturnType<typeof enginePrograms>): string {
  const program = enginePrograms()[debianPackage];
  if (!program) throw new Error(`This test needs a program. Install it: apt-get install ${debianPackage}`);
  return program;
}

/** A proxy that hangs up on everything. A browser is given it for every address but loopback, and so reaches no other. */
export async function openDeadEnd() {
  const proxy = createServer((socket) => socket.destroy());
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return { port: (proxy.address() as AddressInfo).port, close: () => void proxy.close() };
}
