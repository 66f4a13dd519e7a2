import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';

type Unanswered = Map<FastifyReply, (() => void)[]>;
const bySocket = new WeakMap<Socket, Unanswered>();

function end(unanswered: Unanswered, reply: FastifyReply) {
  for (const callback of unanswered.get(reply) ?? []) callback();
  unanswered.delete(reply);
}

function watch(socket: Socket) {
  const unanswered: Unanswered = new Map();
  bySocket.set(socket, unanswered);
  socket.once('close', () => unanswered.forEach((_, reply) => end(unanswered, reply)));
  return unanswered;
}

/**
 * Calls back once, when the reply has been sent or its connection is gone. The connection is watched too, because
 * a reply that waits behind another on the same connection is never told that it has closed.
 */
export function whenRequestEnds(reply: FastifyReply, callback: () => void) {
  const { socket } = reply.request.raw;
  if (socket.destroyed) return callback();
  const unanswered = bySocket.get(socket) ?? watch(socket);
  const earlier = unanswered.get(reply) ?? [];
  if (earlier.length === 0) reply.raw.once('close', () => end(unanswered, reply));
  unanswered.set(reply, [...earlier, callback]);
}
