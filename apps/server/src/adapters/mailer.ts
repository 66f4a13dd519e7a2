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
  /** A mail sent twice under one id shows once in most mailboxes. */
  id: string;
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user wrote can act as markup. */
  text: string;
}

export interface Mailer {
  publicUrl: string | undefined;
  /** Throws when the mail should be tried again later. */
  send(mail: Mail): Promise<'sent' | 'noSuchAddress'>;
}

const TIMEOUT_MS = 20_000;
/** A server may scan a mail before it answers. Giving up meanwhile would send it twice. */
const REPLY_TIMEOUT_MS = 120_000;

/** These codes blame the mailbox. Other rejections, such as of relaying, end once the settings are put right. */
const noSuchAddress = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^5\d\d[ -](5\.1\.(1|2|3|6|10)|5\.2\.1)\b/),
});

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
      socketTimeout: REPLY_TIMEOUT_MS,
    },
    // The header keeps out-of-office replies away.
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  const domain = MAIL_FROM?.match(/@([\w.-]+)>?\s*$/)?.[1] ?? 'loadgate.invalid';
  return {
    publicUrl: PUBLIC_URL,
    async send({ id, ...mail }) {
      try {
        await transport.sendMail({ ...mail, messageId: `<${id}@${domain}>` });
        return 'sent';
      } catch (error) {
        if (noSuchAddress.safeParse(error).success) return 'noSuchAddress';
        throw error;
      }
    },
  };
}
