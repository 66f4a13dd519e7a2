import type { Device } from '@loadgate/shared';

export interface PushMessage {
  /** A message sent twice under one id shows once. */
  id: string;
  title: string;
  body: string;
  /** The report that a tap opens. Without one, it opens the app. */
  inspectionId?: string;
}

export interface PushSender {
  /** Throws when the message should be tried again later. */
  send(token: string, message: PushMessage): Promise<'sent' | 'deadToken'>;
  close(): Promise<void>;
}

/** A platform has a sender only once it is configured. */
export type PushSenders = Partial<Record<Device['platform'], PushSender>>;
