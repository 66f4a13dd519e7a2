import { z } from 'zod';

export const mailSettingsSchema = z
  .object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@').optional(),
    /** Where people reach the server, for the link in a mail. */
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  })
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'needed with SMTP_URL',
  });

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote can act as markup. */
  text: string;
}

export interface Mailer {
  publicUrl: string | undefined;
  send(mail: Mail): Promise<void>;
}

const TIMEOUT_MS = 20_000;

/** None until SMTP is configured. */
export async function openMailer({
  SMTP_URL,
  MAIL_FROM,
  PUBLIC_URL,
}: z.output<typeof mailSettingsSchema>): Promise<Mailer | undefined> {
  if (!SMTP_URL) return undefined;
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(
    {
      url: SMTP_URL,
      // A password never crosses the network in the clear.
      requireTLS: new URL(SMTP_URL).password !== '',
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    },
    { from: MAIL_FROM },
  );
  return { publicUrl: PUBLIC_URL, send: async (mail) => void (await transport.sendMail(mail)) };
}
