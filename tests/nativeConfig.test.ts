import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

// The native projects' settings as Expo would write them, with every plugin applied.
const output = execFileSync(process.execPath, [
  'scripts/expo.mjs',
  'config',
  '--type',
  'introspect',
  '--json',
]);
const { android, ios } = JSON.parse(output.toString())._internal.modResults;
const { manifest } = android.manifest;

/** Android's build merges in the permissions that each library declares for itself. */
function permissionsOfLibraries() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((folder) => `${folder || '.'}/android/src/main/AndroidManifest.xml`)
    .filter((path) => path.startsWith('node_modules') && fs.existsSync(path))
    .flatMap((path) => [
      ...fs.readFileSync(path, 'utf8').matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('Android holds only the permissions that docs/phone.md explains', () => {
  const held = new Set(permissionsOfLibraries());
  for (const { $: entry } of manifest['uses-permission'])
    held[entry['tools:node'] === 'remove' ? 'delete' : 'add'](entry['android:name']);
  expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('iOS has notices for the camera, location in use, motion and photos, and no background mode', () => {
  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => /UsageDescription$|BackgroundModes/.test(key))
      .sort(),
  ).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('Android’s cloud backup is off, as its 25 MB cannot hold the photos', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS adopts scenes, without which iOS 27 closes the app at launch', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
  });
});

test('both platforms keep the light theme', () => {
  const style = android.strings.resources.string.find(
    ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
  );
  expect([style?._, ios.infoPlist.UIUserInterfaceStyle]).toEqual(['light', 'Light']);
});
