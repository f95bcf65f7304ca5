import { execFileSync, spawnSync } from 'node:child_process';

const cacheVersionWith = (address) =>
  execFileSync(process.execPath, ['--print', 'require("./metro.config").cacheVersion'], {
    env: { ...process.env, EXPO_PUBLIC_BACKEND_URL: address },
    encoding: 'utf8',
  });

test('a build reuses nothing compiled in another folder, for another backend or on another day', () => {
  expect(JSON.parse(cacheVersionWith('https://jobs.example.com'))).toEqual([
    process.cwd(),
    'https://jobs.example.com',
    expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
  ]);
});

test('a release bundle for a phone is refused an http:// backend', () => {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['scripts/expo.mjs', 'export', '--platform', 'android', '--output-dir', '.cache/refused'],
    { env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: 'http://jobs.example.com' } },
  );
  expect([status, `${stdout}${stderr}`]).toEqual([1, expect.stringMatching(/needs an https:\/\/ address/)]);
});

test.each([
  [{ platform: 'ios', dev: false }, 'jobs.example.com', 1],
  [{ platform: 'ios', dev: false }, ' HTTPS://jobs.example.com/ ', 0],
  [{ platform: 'android', dev: true }, 'http://jobs.example.com', 0],
  [{ platform: 'web', dev: false }, 'http://localhost:4000', 0],
])('bundling with %j for "%s" ends with status %i', (options, address, expected) => {
  const script = `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`;
  const env = { ...process.env, EXPO_PUBLIC_BACKEND_URL: address };
  expect(spawnSync(process.execPath, ['--eval', script], { env }).status).toBe(expected);
});
