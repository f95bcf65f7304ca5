import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command line in the project's root, and gives whether it succeeded. */
export function attempt(command) {
  console.error(`> ${command}`);
  // Output goes to standard error, so that a caller's own standard output stays clean.
  return spawnSync(command, { cwd: ROOT, shell: true, stdio: [0, 2, 2] }).status === 0;
}

/** Runs a command line, and ends this process if it fails. */
export function run(command) {
  if (!attempt(command)) process.exit(1);
}
