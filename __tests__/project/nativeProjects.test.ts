import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {AndroidConfig, IOSConfig} from 'expo/config-plugins';

import {expo} from '../../app.json';
import {version} from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');
const matches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, found]) => found);

test("the browser build has the package's version", () => {
  expect(expo.version).toBe(version);
});

describe('iOS', () => {
  const plist = read('ios/GeyserActivityTracker/Info.plist');

  test("every font that it names is bundled, by the project or by the icons' pod", () => {
    const {objects} = IOSConfig.XcodeUtils.getPbxproj(ROOT).hash.project;
    const phase = Object.values<{files: {value: string}[]}>(
      objects.PBXResourcesBuildPhase,
    )[0];
    const fonts = phase.files
      .map(
        ({value}) =>
          objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path,
      )
      .map(file => path.join(ROOT, 'ios', file.replaceAll('"', '')))
      .filter(file => file.endsWith('.ttf'))
      .concat(
        path.join(
          ROOT,
          'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
        ),
      );

    expect(fonts.filter(file => !existsSync(file))).toEqual([]);
    expect(matches(plist, /<string>(.+\.ttf)</g)).toEqual(
      fonts.map(file => path.basename(file)),
    );
  });

  test('it asks only for location while in use, and allows no plain http to the internet', () => {
    expect(matches(plist, /<key>(\w+UsageDescription)</g)).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });

  test("it has the package's version", () => {
    expect(
      matches(plist, /ShortVersionString<\/key>\s*<string>(.+)</g),
    ).toEqual([version]);
  });
});

describe('Android', () => {
  const gradle = read('android/app/build.gradle');
  const readManifest = async () =>
    (
      await AndroidConfig.Manifest.readAndroidManifestAsync(
        path.join(ROOT, 'android/app/src/main/AndroidManifest.xml'),
      )
    ).manifest;

  test('it asks only for what it uses, and stays out of backups', async () => {
    const manifest = await readManifest();
    const asked = manifest['uses-permission']!.filter(
      ({$}) => $['tools:node'] !== 'remove',
    );
    expect(asked.map(({$}) => $['android:name'].split('.').pop())).toEqual([
      'INTERNET',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
    expect(manifest.application![0].$['android:allowBackup']).toBe('false');
  });

  test('it may look up each settings page that the app opens', async () => {
    const sources = ['cast', 'location'].map(name =>
      read(`services/device/${name}.ts`),
    );
    const opened = matches(sources.join(), /'(android\.settings\.\w+)'/g);
    const declared = (await readManifest()).queries[0].intent!.map(
      intent => intent.action![0].$['android:name'],
    );
    expect(opened).not.toEqual([]);
    expect(declared).toEqual(expect.arrayContaining(opened));
  });

  test('the fonts that it copies and the notification icon exist', () => {
    const fonts = matches(gradle, /from "\$barlow\/(.+\.ttf)"/g);
    const [icon] = matches(
      read('services/device/notifications.ts'),
      /smallIcon: '(\w+)'/g,
    );
    const files = [
      ...fonts.map(font => `node_modules/@expo-google-fonts/barlow/${font}`),
      `android/app/src/main/res/drawable/${icon}.xml`,
    ];
    expect(
      files.filter(file => existsSync(path.join(ROOT, file))),
    ).toHaveLength(4);
  });

  test("it has the package's version", () => {
    expect(matches(gradle, /versionName "(.+)"/g)).toEqual([version]);
  });
});
