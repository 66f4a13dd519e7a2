import type { ServerContext } from '../context';
import { startServer } from '../server';
import { hasOrganisation } from '../services/accounts/organisations';
import { countsOnStoredFiles } from '../services/media/inspection-files';
import { watchForUpdateRequests } from '../services/backup/update-requests';

async function seedDemoIfEmpty(ctx: ServerContext) {
  if (await hasOrganisation(ctx.db)) return;
  const { seedDemo } = await import('../demo/seed-demo');
  const signIns = await seedDemo(ctx);
  console.log('\nCreated a demo organisation with fictional data. These sign-ins are shown only now:\n');
  for (const { role, email, password } of signIns)
    console.log(`  ${role.padEnd(10)} ${email.padEnd(26)} ${password}`);
  console.log();
}

export async function serveCommand({ demo }: { demo?: boolean }) {
  // In a demo, a line for each request would scroll the sign-ins out of sight.
  const env = demo ? { LOG_LEVEL: 'warn', ...process.env } : process.env;
  const server = await startServer(env, {
    async prepare(ctx) {
      if (await countsOnStoredFiles(ctx)) ctx.media.expectFiles?.();
      if (demo) await seedDemoIfEmpty(ctx);
    },
  });
  const stopWatching = watchForUpdateRequests(server.ctx);

  let stopping: Promise<void> | undefined;
  // Under npm, one Ctrl+C arrives more than once.
  const stop = () =>
    void (stopping ??= stopWatching()
      .then(() => server.close())
      .then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);

  if (!(await hasOrganisation(server.ctx.db)))
    console.log('There is no organisation yet. Create one with: loadgate create-org');
  console.log(`Loadgate is ready at ${server.url}`);
}
