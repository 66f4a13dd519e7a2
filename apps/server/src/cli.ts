import { LANGUAGES, translatorFor } from '@loadgate/shared';
import { program } from 'commander';
import { version } from '../package.json';
import { createOrgCommand, resetPasswordCommand } from './commands/accounts';
import { backupCommand, recordRestoreCommand, restoreCommand } from './commands/backup';
import { checkCommand } from './commands/check';
import { allowMissingOption } from './commands/missing-files';
import { serveCommand } from './commands/serve';
import { RequestError } from './services/support/request-error';
import { StartupError } from './startup-error';

program.name('loadgate').description('Pre-loading vehicle inspections').version(version);

program
  .command('serve')
  .description('serve the API and the browser app')
  .option('--demo', 'on an empty database, create a demo organisation and print its sign-ins')
  .action(serveCommand);

program
  .command('create-org')
  .description(
    'create an organisation, its first branch and its admin; the password is ADMIN_PASSWORD, or generated',
  )
  .requiredOption('--name <name>', "the organisation's name")
  .requiredOption('--admin-email <email>', "the admin's e-mail address")
  .option('--language <code>', LANGUAGES.join(', '), 'en')
  .option('--timezone <zone>', "the first branch's time zone", 'UTC')
  .action(createOrgCommand);

program
  .command('reset-password')
  .description("set a user's password to ADMIN_PASSWORD, or to a generated one, and sign them out everywhere")
  .requiredOption('--email <email>', "the user's e-mail address")
  .action(resetPasswordCommand);

program
  .command('backup')
  .description('copy the database and the media into a new folder; the server may keep running')
  .argument('<folder>')
  .addOption(allowMissingOption())
  .action(backupCommand);

program
  .command('restore')
  .description('check a backup, then load it into the configured database and media store')
  .argument('<folder>')
  .option('--replace', 'overwrite a database that is not empty')
  .addOption(allowMissingOption())
  .action(restoreCommand);

program
  .command('record-restore')
  .description(
    'after putting the database back by other means, let tablets send work that cites what it has forgotten',
  )
  .action(recordRestoreCommand);

program
  .command('check')
  .description(
    'read every stored file, and list those that are missing or damaged; the server may keep running',
  )
  .action(checkCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof StartupError) program.error(error.message);
  if (error instanceof RequestError)
    program.error(translatorFor('en')(`errors.${error.code}`, { replace: error.options.values ?? {} }));
  throw error;
}
