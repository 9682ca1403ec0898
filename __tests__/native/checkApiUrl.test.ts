/** @jest-environment node */
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolvePath } from './projectFiles';

/** Runs the Xcode build phase with `settings` as its .env file, and returns the exit code. */
function runCheck(configuration: string, settings: string | null) {
  const directory = mkdtempSync(path.join(tmpdir(), 'holdfast-'));
  const envFile = path.join(directory, '.env');
  if (settings !== null) {
    writeFileSync(envFile, settings);
  }
  const { status } = spawnSync(resolvePath('ios/scripts/check-api-url.sh'), {
    env: {
      ...process.env,
      CONFIGURATION: configuration,
      ENVFILE: envFile,
      SRCROOT: resolvePath('ios'),
    },
  });
  rmSync(directory, { recursive: true });
  return status;
}

it('accepts HTTPS in a Release build', () => {
  expect(runCheck('Release', 'API_URL=https://api.example.com\n')).toBe(0);
});

it('rejects HTTP in a Release build', () => {
  expect(runCheck('Release', 'API_URL=http://api.example.com\n')).toBe(1);
});

it('rejects a Release build with no .env file', () => {
  expect(runCheck('Release', null)).toBe(1);
});

it('accepts HTTP in a Debug build', () => {
  expect(runCheck('Debug', 'API_URL=http://localhost:3000\n')).toBe(0);
});
