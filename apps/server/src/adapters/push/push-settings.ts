import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { PushSenders } from './push-sender';

const fileHolding = <Content extends z.ZodType>(
  what: string,
  content: Content,
  parse: (text: string) => unknown = String,
) =>
  z.string().transform((path, context): z.output<Content> => {
    try {
      return content.parse(parse(readFileSync(path, 'utf8')));
    } catch {
      context.addIssue(`expected the path of ${what}`);
      return z.NEVER;
    }
  });

const listOf = (item: z.ZodURL) =>
  z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item));

const privateKey = z.string().includes('PRIVATE KEY');
const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: privateKey,
  token_uri: z.url(),
});

const APNS_COMPANIONS = ['APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

export const pushSettingsSchema = z
  .object({
    APNS_KEY_FILE: fileHolding('an APNs .p8 key', privateKey).optional(),
    APNS_KEY_ID: z.string().default(''),
    APNS_TEAM_ID: z.string().default(''),
    APNS_BUNDLE_ID: z.string().default(''),
    APNS_URL: listOf(z.url({ protocol: /^https$/ })).default([
      'https://api.push.apple.com',
      'https://api.sandbox.push.apple.com',
    ]),
    FCM_SERVICE_ACCOUNT_FILE: fileHolding(
      "a service account's JSON key",
      serviceAccountSchema,
      JSON.parse,
    ).optional(),
    FCM_URL: z.url({ protocol: /^https?$/ }).default('https://fcm.googleapis.com'),
  })
  .superRefine((settings, context) => {
    for (const name of APNS_COMPANIONS) {
      if (settings.APNS_KEY_FILE && !settings[name])
        context.addIssue({ code: 'custom', path: [name], message: 'needed with APNS_KEY_FILE' });
    }
  });

/** Loads a vendor's library only when its service is configured. */
export async function openPushSenders(settings: z.output<typeof pushSettingsSchema>): Promise<PushSenders> {
  const {
    APNS_KEY_FILE: key,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    FCM_SERVICE_ACCOUNT_FILE: account,
  } = settings;
  return {
    ...(key && {
      ios: (await import('./apns')).apnsSender(
        { key, keyId, teamId },
        settings.APNS_BUNDLE_ID,
        settings.APNS_URL.map((address) => new URL(address)),
      ),
    }),
    ...(account && { android: (await import('./fcm')).fcmSender(account, settings.FCM_URL) }),
  };
}
