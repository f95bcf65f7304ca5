import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** An installed copy of the server, to run in place of the source. */
const TEST_SERVER_BIN = process.env.TEST_SERVER_BIN;
const ARGUMENTS = TEST_SERVER_BIN
  ? [TEST_SERVER_BIN]
  : ['--import', 'tsx', join(__dirname, '../../src/main.ts')];

/** The server as a process of its own: a sandbox on loopback unless `env` says otherwise. */
export async function startProcess(env) {
  const child = spawn(process.execPath, ARGUMENTS, {
    env: { SANDBOX: 'true', HOST: '127.0.0.1', PORT: '0', ...env },
  });
  const closed = once(child, 'close');
  const log = [];
  const lines = createInterface(child.stdout).on('line', (line) => log.push(line));
  child.stderr.on('data', (text) => log.push(String(text)));

  async function printed(pattern) {
    for (;;) {
      const match = log.map((line) => pattern.exec(line)).findLast(Boolean);
      if (match) return match[1];
      await Promise.race([once(lines, 'line'), closed.then(() => Promise.reject(new Error(log.join('\n'))))]);
    }
  }

  return {
    url: await printed(/listening at (http:[^"]+)/),
    pid: child.pid,
    log,
    codes: { get: (email) => printed(new RegExp(`code for ${email}: (\\d+)`)) },
    /** Gives the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
