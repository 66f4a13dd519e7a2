// A browser has no APNs or FCM token: its alerts come over the socket.

export const listenForPush = () => () => {};

export async function stopPush() {}
