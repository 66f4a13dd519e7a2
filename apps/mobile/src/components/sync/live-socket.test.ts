import { openLiveSocket } from './live-socket';

test('the socket backs off to 30 s, starts again once served, sends a fresh token in a message, and stops for good', async () => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets = [];
  globalThis.WebSocket = jest.fn(function (url) {
    sockets.push(
      Object.assign(this, {
        url,
        openedAt: Date.now(),
        send: jest.fn(),
        close: () => this.onclose({ code: 1005 }),
      }),
    );
  });
  const drop = async (code = 1006) => {
    const droppedAt = Date.now();
    sockets.at(-1).onclose({ code });
    await jest.runOnlyPendingTimersAsync();
    return sockets.at(-1).openedAt - droppedAt;
  };
  const [onEvent, onRefused] = [jest.fn(), jest.fn()];
  const stop = openLiveSocket({
    serverAddress: 'https://gate.test',
    accessToken: async () => `token ${sockets.length}`,
    onEvent,
    onRefused,
  });
  await jest.advanceTimersByTimeAsync(0);

  const waits = [];
  while (waits.length < 7) waits.push(await drop());
  expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);

  const socket = sockets.at(-1);
  socket.onopen();
  expect([socket.url, socket.send.mock.calls]).toEqual([
    'wss://gate.test/live?changes=true',
    [['{"accessToken":"token 7"}']],
  ]);
  socket.onmessage({ data: '{"type":"something new"}' });
  socket.onmessage({ data: '{"type":"ready"}' });
  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
  expect(await drop()).toBe(1000);
  expect(onRefused).not.toHaveBeenCalled();
  await drop(4403);
  expect(onRefused).toHaveBeenCalledTimes(1);

  stop();
  expect(jest.getTimerCount()).toBe(0);
});
