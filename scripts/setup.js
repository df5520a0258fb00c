// Installs the dependencies when they are missing or older than the lock file, so that
// `npm start` and `npm test` each work as the only command on a fresh clone.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

const lockedAt = changedAt('package-lock.json');
const installedAt = changedAt('node_modules/.package-lock.json');

if (!installedAt || installedAt < lockedAt) {
  // `npm pack` leaves the lock file out of a tarball.
  const command = lockedAt ? 'ci' : 'install';
  execSync(`npm ${command} --include=dev --no-audit --no-fund`, { stdio: 'inherit' });
}
