import { execFileSync } from 'node:child_process';

const cacheVersionWith = (address) =>
  execFileSync(process.execPath, ['--print', 'require("./metro.config").cacheVersion'], {
    env: { ...process.env, EXPO_PUBLIC_BACKEND_URL: address },
    encoding: 'utf8',
  });

test('a build reuses nothing compiled in another folder or for another backend', () => {
  expect(JSON.parse(cacheVersionWith('https://jobs.example.com'))).toEqual([
    process.cwd(),
    'https://jobs.example.com',
  ]);
});
