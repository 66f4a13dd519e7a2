import type { Db } from '../../database/connection';
import type { EventType, ServerEvent } from './events';

/** Runs inside the publisher's transaction, so it must be quick, and its failure undoes the change. */
interface TransactionSubscriber<Type extends EventType> {
  on: Type[];
  inTransaction(tx: Db, events: ServerEvent<Type>[]): Promise<unknown>;
}

/** Runs after the commit, from a queue of its own, and is retried until it succeeds. It may run twice. */
export interface JobSubscriber<Type extends EventType = EventType> {
  on: Type[];
  /** May return further events, which are published once however often it runs. */
  job(event: ServerEvent<Type>): Promise<ServerEvent[] | undefined> | Promise<void>;
  /** How many jobs start together. */
  batchSize?: number;
  /** Slow jobs run on beside later ones, up to this many. */
  maxRunning?: number;
  delaySeconds?: number;
  /** Nobody is waiting for it, so it starts later while the server is busy. */
  lowPriority?: boolean;
}

export type Subscriber<Type extends EventType = EventType> =
  TransactionSubscriber<Type> | JobSubscriber<Type>;

/** Gives the handler the type of the events named in `on`. */
export const subscriber = <Type extends EventType>(definition: Subscriber<Type>) =>
  // Publishing passes it only the events named in `on`.
  definition as unknown as Subscriber;
