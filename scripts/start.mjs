// Runs the backend as a sandbox beside Expo's development server, which takes this command's arguments.
import { spawn } from 'node:child_process';

import { ROOT } from './run.mjs';

const server = spawn(process.execPath, ['server/dist/main.js'], {
  cwd: ROOT,
  stdio: ['ignore', 'inherit', 'inherit'],
  // PORT is left out, as the app looks for its backend on the default one.
  env: { LOG_LEVEL: 'warn', ...process.env, PORT: '', SANDBOX: 'true' },
});
server.on(
  'exit',
  (code) => code && console.error('The backend is not running. The free app works without it.'),
);

const expo = spawn(process.execPath, ['scripts/expo.mjs', 'start', ...process.argv.slice(2)], {
  cwd: ROOT,
  stdio: 'inherit',
});
expo.on('exit', (code) => {
  process.exitCode = code ?? 0;
  server.kill();
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
