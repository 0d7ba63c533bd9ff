import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const root = path.resolve(__dirname, '..');
const localModules = fs
  .readdirSync(path.join(root, 'modules'))
  .filter((name) => fs.existsSync(path.join(root, 'modules', name, 'expo-module.config.json')));
let copy;

function run(tool, ...args) {
  return execFileSync(path.join(root, 'node_modules/.bin', tool), args, {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      SENTRY_AUTH_TOKEN: '',
    },
  });
}

const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');

beforeAll(() => {
  copy = fs.mkdtempSync(path.join(os.tmpdir(), 'sprint-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets/images', 'modules', 'plugins']) {
    fs.cpSync(path.join(root, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'));
  run(
    'expo',
    'prebuild',
    '--no-install',
    '--template',
    path.join(root, 'node_modules/expo/template.tgz'),
  );
});

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

describe('the iOS project', () => {
  it('explains each permission, and stays in the foreground', () => {
    const info = read('ios/VoiceSprintTimer/Info.plist');
    const texts = Object.fromEntries(
      [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)].map((match) =>
        match.slice(1),
      ),
    );
    // The development client adds the local network, and takes it out of release builds again.
    delete texts.LocalNetwork;
    expect(texts).toEqual({
      Camera: expect.stringMatching(/finish line.*stay on this phone/),
      Microphone: expect.stringMatching(/START.*No audio is kept/),
      Motion: expect.stringMatching(/stands level/),
      SpeechRecognition: expect.stringMatching(/START.*on this phone only/),
    });
    expect(info).not.toContain('UIBackgroundModes');
  });

  it('has the scene life cycle, without which iOS 27 stops the app at launch', () => {
    const delegate = read('ios/VoiceSprintTimer/AppDelegate.swift');
    expect(read('ios/VoiceSprintTimer/Info.plist')).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</,
    );
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    // The scene's delegate makes the window and starts React Native, which must happen only once.
    expect(delegate).not.toMatch(/UIWindow\(|startReactNative/);
  });

  it('leaves AsyncStorage out of backups, as it is by default, and hides the photos from Files', () => {
    expect(read('ios/VoiceSprintTimer/Info.plist')).not.toMatch(
      /RCTAsyncStorageExcludeFromBackup|UIFileSharingEnabled/,
    );
  });

  it("has Sentry's build steps, with the upload off", () => {
    const project = read('ios/VoiceSprintTimer.xcodeproj/project.pbxproj');
    expect(project).toContain('sentry-xcode.sh');
    expect(project).toContain('SENTRY_DISABLE_AUTO_UPLOAD = true;');
  });
});

describe('the Android project', () => {
  const manifest = () =>
    AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(copy, 'android/app/src/main/AndroidManifest.xml'),
    );

  it('asks for no more than it needs', async () => {
    const asked = (await manifest()).manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual(['CAMERA', 'INTERNET', 'RECORD_AUDIO', 'VIBRATE']);
  });

  it('keeps everything out of backups and transfers', async () => {
    expect((await manifest()).manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = await XML.parseXMLAsync(
      read('android/app/src/main/res/xml/data_extraction_rules.xml'),
    );
    for (const route of ['cloud-backup', 'device-transfer']) {
      const [{ exclude, include }] = rules['data-extraction-rules'][route];
      expect(include).toBeUndefined();
      expect(exclude.map(({ $ }) => $.domain)).toEqual(
        expect.arrayContaining(['file', 'database']),
      );
    }
  });

  it('lifts the 6 MB limit on the history', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  it("turns Sentry's upload off after its build steps are applied", () => {
    expect(read('android/app/build.gradle')).toMatch(
      /sentry\.gradle[^]*shouldSentryAutoUploadGeneral = \{ -> false \}/,
    );
  });
});

describe('autolinking', () => {
  const link = (...args) => JSON.parse(run('expo-modules-autolinking', ...args, '--json'));

  it.each(['apple', 'android'])('finds the local modules and their classes for %s', (platform) => {
    const { modules } = link('resolve', '--platform', platform);
    expect(localModules).toContain('sprint-capture');
    for (const name of localModules) {
      const linked = JSON.stringify(modules.find((one) => one.packageName === name));
      const [declared] = JSON.parse(read(`modules/${name}/expo-module.config.json`))[platform]
        .modules;
      const source =
        platform === 'apple'
          ? `ios/${declared}.swift`
          : `android/src/main/java/${declared.replaceAll('.', '/')}.kt`;
      expect(linked).toContain(declared);
      expect(read(`modules/${name}/${source}`)).toContain(`class ${declared.split('.').pop()}`);
    }
  });

  it.each([
    ['ios', { podspecPath: expect.stringMatching(/onnxruntime-react-native.podspec$/) }],
    ['android', { packageInstance: 'new OnnxruntimePackage()' }],
  ])('finds VisionCamera, its companions and ONNX Runtime for %s', (platform, runtime) => {
    const { dependencies } = link('react-native-config', '--platform', platform);
    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining([
        'react-native-vision-camera',
        'react-native-vision-camera-worklets',
        'react-native-nitro-modules',
        'react-native-nitro-image',
        'react-native-worklets',
      ]),
    );
    expect(dependencies['onnxruntime-react-native'].platforms[platform]).toMatchObject(runtime);
  });
});

it('builds ONNX Runtime with this Gradle, for 16 KB pages, on natives of its own version', () => {
  const file = (name) => read(`node_modules/onnxruntime-react-native/${name}`);
  const { version } = JSON.parse(file('package.json'));
  const gradle = file('android/build.gradle');
  expect(gradle).not.toContain('VersionNumber');
  expect(gradle).toContain('FLEXIBLE_PAGE_SIZES=ON');
  expect(gradle).toContain(`onnxruntime-android:${version}@aar`);
  expect(file('onnxruntime-react-native.podspec')).toContain(
    `"onnxruntime-c", "~> ${version.replace(/\d+$/, '0')}"`,
  );
});
