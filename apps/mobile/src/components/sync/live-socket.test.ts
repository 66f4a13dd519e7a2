// React Native has its own events, and no global MessageEvent.
const fromReactNative = (path) => require(`react-native/src/private/webapis/${path}`).default;
globalThis.Event = fromReactNative('dom/events/Event');
globalThis.EventTarget = fromReactNative('dom/events/EventTarget');
delete globalThis.MessageEvent;
const Message = fromReactNative('html/events/MessageEvent');
const Close = fromReactNative('websockets/events/CloseEvent');
jest.isolateModules(() => require('../../config/runtime'));
const { openLiveSocket } = require('./live-socket');

let sockets;
beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  globalThis.WebSocket = class extends EventTarget {
    openedAt = Date.now();
    readyState = 1;
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      super();
      sockets.push(Object.assign(this, { url }));
    }
  };
});

async function listen(accessToken = async () => `token ${sockets.length}`) {
  const handlers = { onEvent: jest.fn(), onRefused: jest.fn() };
  const stop = openLiveSocket({ serverAddress: 'https://gate.test', accessToken, ...handlers });
  await jest.advanceTimersByTimeAsync(0);
  return { ...handlers, stop };
}

/** Closes the socket, and returns the time until the next one. */
async function drop(code = 1006) {
  const droppedAt = Date.now();
  sockets.at(-1).dispatchEvent(new Close('close', { code }));
  await jest.advanceTimersToNextTimerAsync();
  return sockets.at(-1).openedAt - droppedAt;
}

test('the socket backs off to 30 s, and starts again from 1 s after a lasting connection', async () => {
  await listen();
  const waits = [];
  while (waits.length < 7) waits.push(await drop());
  expect(waits).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);

  sockets.at(-1).dispatchEvent(new Event('open'));
  await jest.advanceTimersByTimeAsync(5000);
  expect(await drop()).toBe(1000);
});

test('each connection sends a fresh token in a message, and passes on the events that it knows', async () => {
  const logged = jest.spyOn(console, 'error');
  const { onEvent } = await listen();
  await drop();
  const socket = sockets.at(-1);
  socket.dispatchEvent(new Event('open'));
  expect(socket.url).toBe('wss://gate.test/live?changes=true');
  expect(socket.send.mock.calls).toEqual([['{"accessToken":"token 1"}']]);

  for (const type of ['something new', 'ready'])
    socket.dispatchEvent(new Message('message', { data: JSON.stringify({ type }) }));
  expect(onEvent.mock.calls).toEqual([[{ type: 'ready' }]]);
  expect(logged).not.toHaveBeenCalled();
});

test('it tries again when no token could be fetched', async () => {
  await listen(jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue('token'));
  expect(sockets).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets).toHaveLength(1);
});

test('it reports a user whom the server turns away, and stays closed once stopped', async () => {
  const { onRefused, stop } = await listen();
  await drop();
  expect(onRefused).not.toHaveBeenCalled();
  await drop(4403);
  expect(onRefused).toHaveBeenCalledTimes(1);

  stop();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(sockets).toHaveLength(3);
  expect(sockets.at(-1).close).toHaveBeenCalled();
});
