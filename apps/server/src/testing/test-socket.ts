import { on, once } from 'node:events';
import type { LiveEvent } from '@loadgate/shared';
import { WebSocket } from 'ws';

/** Opens /live and says hello. `next` gives each message in turn, and the close code once there are no more. */
export async function openLive(url: string, accessToken: string, { inHeader = false, changes = false } = {}) {
  const headers = inHeader ? { authorization: `Bearer ${accessToken}` } : undefined;
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live${changes ? '?changes=true' : ''}`, {
    headers,
  });
  const closed = once(socket, 'close').then(([code]) => code as number);
  const messages = on(socket, 'message', { close: ['close'] });
  await once(socket, 'open');
  if (!inHeader) socket.send(JSON.stringify({ accessToken }));

  async function next(): Promise<LiveEvent | number> {
    const { done, value } = await messages.next();
    return done ? closed : (JSON.parse(String(value[0])) as LiveEvent);
  }
  return { greeting: await next(), next, close: () => socket.close() };
}
