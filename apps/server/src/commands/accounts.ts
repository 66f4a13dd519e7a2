import {
  emailSchema,
  fieldErrorMap,
  languageSchema,
  nameSchema,
  passwordSchema,
  timeZoneSchema,
  translatorFor,
} from '@loadgate/shared';
import { z } from 'zod';
import { readSettings } from '../config';
import type { Db } from '../database/connection';
import { withResources } from '../resources';
import { createOrganisation } from '../services/accounts/organisations';
import { resetPassword } from '../services/accounts/password-changes';
import { generatePassword, hashPassword } from '../services/accounts/passwords';
import { StartupError } from '../startup-error';

function readOptions<Schema extends z.ZodType>(schema: Schema, options: unknown): z.output<Schema> {
  const parsed = schema.safeParse(options, { error: fieldErrorMap(translatorFor('en')) });
  if (parsed.success) return parsed.data;
  const flag = (key: unknown) => `--${String(key).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
  throw new StartupError(
    parsed.error.issues.map(({ path, message }) => `Bad option ${flag(path[0])}: ${message}`).join('\n'),
  );
}

/** Runs a change that sets a password. It is never an option, since those show in the list of processes. */
async function withNewPassword(change: (db: Db, password: string) => Promise<string>) {
  const given = readSettings(
    z.object({ ADMIN_PASSWORD: passwordSchema.optional() }),
    process.env,
  ).ADMIN_PASSWORD;
  const password = given ?? generatePassword();
  await withResources(process.env, async ({ db }) => {
    console.log(await change(db, password));
    if (!given) console.log(`Password (shown only now): ${password}`);
  });
}

export function createOrgCommand(options: unknown) {
  const schema = z.object({
    name: nameSchema,
    adminEmail: emailSchema,
    language: languageSchema,
    timezone: timeZoneSchema,
  });
  const organisation = readOptions(schema, options);
  return withNewPassword(async (db, password) => {
    await createOrganisation(db, { ...organisation, adminPasswordHash: await hashPassword(password) });
    return `Created ${organisation.name}. Its admin signs in as ${organisation.adminEmail}`;
  });
}

export function resetPasswordCommand(options: unknown) {
  const { email } = readOptions(z.object({ email: emailSchema }), options);
  return withNewPassword(async (db, password) => {
    if (!(await resetPassword(db, email, password)))
      throw new StartupError(`No user has the address ${email}`);
    return `Changed the password of ${email}`;
  });
}
