import { execFileSync } from 'node:child_process';

// Under tsx, as the project's other scripts run.
export default function buildPrograms() {
  execFileSync(process.execPath, ['--import', 'tsx', `${import.meta.dirname}/build.ts`], {
    stdio: 'inherit',
  });
}
