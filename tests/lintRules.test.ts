import { execFileSync } from 'node:child_process';

const SERVICE = 'src/services/jobs/example.ts';
const LAYER = 'import/no-restricted-paths';
const importing = (path) => `import '${path}';`;

/** A file, a line in it, and the rule that the line breaks. */
const CASES = [
  ['core/example.ts', '[].toSorted();', 'no-restricted-properties'],
  [SERVICE, 'Object.groupBy([], String);', 'no-restricted-properties'],
  [SERVICE, 'new AbortController().signal.throwIfAborted();', 'no-restricted-properties'],
  [SERVICE, 'globalThis.crypto.randomUUID();', 'no-restricted-properties'],
  [SERVICE, 'Iterator.from([]);', 'no-restricted-globals'],
  ['src/screens/jobs/Example.tsx', 'crypto.randomUUID();', 'no-restricted-globals'],
  ['src/services/device/example.web.ts', '[].toSorted();', undefined],
  ['server/src/example.ts', '[].toSorted();', undefined],
  ['src/context/Example.tsx', importing('@/src/components/Icon'), LAYER],
  ['src/context/Example.tsx', importing('@/src/hooks/useTask'), LAYER],
  ['src/hooks/example.ts', importing('@/src/components/Icon'), LAYER],
  ['src/screens/jobs/Example.tsx', importing('../camera/CameraPill'), LAYER],
  ['src/screens/jobs/Example.tsx', importing('@/src/services/database/schema'), LAYER],
  ['server/src/example.ts', importing('@/src/utils/groupBy'), LAYER],
  ['src/hooks/example.ts', importing('../utils/groupBy'), '@typescript-eslint/no-restricted-imports'],
  [SERVICE, 'Promise.resolve().catch(() => null);', 'no-restricted-syntax'],
];

test('the linter holds the layers, the alias, logging, and the built-ins that Hermes lacks', () => {
  const script = `
    const eslint = new (require('eslint').ESLint)();
    const lint = async ([filePath, line]) => (await eslint.lintText(line, { filePath }))[0].messages;
    Promise.all(${JSON.stringify(CASES)}.map(lint)).then((all) => console.log(JSON.stringify(all)));`;
  const messages = JSON.parse(execFileSync(process.execPath, ['--eval', script]));
  expect(CASES.map(([file, line], at) => [file, line, messages[at][0]?.ruleId])).toEqual(CASES);
});
