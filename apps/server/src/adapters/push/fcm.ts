import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { PushSender } from './push-sender';

type ServiceAccount = Record<'project_id' | 'client_email' | 'private_key' | 'token_uri', string>;

const TIMEOUT_MS = 20_000;

const errorSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string() })).optional(),
      }),
    ),
  }),
});

/** INVALID_ARGUMENT also stands for a bad message, and then names the field at fault. */
function isDeadToken(reply: unknown): boolean {
  const details = errorSchema.safeParse(reply).data?.error.details ?? [];
  const codes = details.map(({ errorCode }) => errorCode);
  const fields = details.flatMap(({ fieldViolations = [] }) => fieldViolations.map(({ field }) => field));
  return (
    codes.includes('UNREGISTERED') ||
    (codes.includes('INVALID_ARGUMENT') && fields.every((field) => field === 'message.token'))
  );
}

export function fcmSender(account: ServiceAccount, url: string): PushSender {
  const signIn = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    // The library would ignore the token address that the key file names.
    transporterOptions: {
      timeout: TIMEOUT_MS,
      fetchImplementation: (_address, request) => fetch(account.token_uri, request),
    },
  });
  return {
    async send(token, { id, title, body, inspectionId }) {
      const reply = await fetch(new URL(`/v1/projects/${account.project_id}/messages:send`, url), {
        method: 'POST',
        headers: {
          authorization: `Bearer ${(await signIn.getAccessToken()).token}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({
          message: {
            token,
            notification: { title, body },
            data: { inspectionId },
            android: { priority: 'high', ttl: '86400s', notification: { channel_id: 'alerts', tag: id } },
          },
        }),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const answer: unknown = await reply.json();
      if (reply.ok) return 'sent';
      if (isDeadToken(answer)) return 'deadToken';
      throw new Error(`FCM answered ${reply.status}`);
    },
    close: () => Promise.resolve(),
  };
}
