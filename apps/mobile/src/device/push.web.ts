import type { PushHandlers } from './push.types';

// A browser has no APNs or FCM token: its alerts come over the socket.

export const listenForPush = (_handlers: PushHandlers) => () => {};

export async function stopPush() {}
