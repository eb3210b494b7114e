// These hold the project's files to each other and run its build scripts. Nothing here runs Xcode.
import fs from 'node:fs';
import sharp from 'sharp';
import { RETURN_TO } from '../../../src/utils/rules/businessSignIn.js';
import { app, copyOf, inProject, packageJson, read, readPlist } from './files.js';

const TARGET = 'ios/LawnCareCrew';
const info = readPlist(TARGET, 'Info.plist');
const delegates = read(TARGET, 'AppDelegate.swift');
const project = read(`${TARGET}.xcodeproj/project.pbxproj`);
const allOf = (pattern, text = project) => [...text.matchAll(pattern)].map(([, found]) => found);

test('the name and version are those of app.json and package.json', () => {
  expect(info.CFBundleDisplayName).toBe(app.displayName);
  expect(allOf(/withModuleName: "(.*)"/g, delegates)).toEqual([app.name]);
  expect(allOf(/MARKETING_VERSION = (.*);/g)).toEqual([packageJson.version, packageJson.version]);
});

test('every object of the Xcode project is defined once and used, and its files exist', () => {
  const defined = allOf(/^\t\t([0-9A-F]{24})\b.* = \{/gm);
  const mentions = allOf(/\b([0-9A-F]{24})\b/g);
  expect(defined).toEqual([...new Set(defined)]);
  expect(mentions.filter((id) => !defined.includes(id))).toEqual([]);
  expect(defined.filter((id) => mentions.indexOf(id) === mentions.lastIndexOf(id))).toEqual([]);

  const files = allOf(/path = (LawnCareCrew\/.*?);/g);
  expect(files.length).toBeGreaterThan(0);
  expect(files.filter((file) => !fs.existsSync(inProject('ios', file)))).toEqual([]);
});

// App Store Connect refuses an upload that links one of these without its text, used or not.
const GUARDED_CODE = {
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSLocationWhenInUseUsageDescription: /CLLocation|CoreLocation/,
  NSMicrophoneUsageDescription: /AVAudioSession/,
  NSPhotoLibraryUsageDescription: /PHAsset|PHPhotoLibrary/,
  NSContactsUsageDescription: /CNContactStore/,
  NSMotionUsageDescription: /CMMotionActivityManager|CMPedometer/,
};
const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

test("Info.plist has a purpose text for whatever the libraries' code links, and no other", () => {
  const sources = Object.keys(packageJson.devDependencies)
    .map((name) => `node_modules/${name}/ios`)
    .filter((folder) => fs.existsSync(inProject(folder)))
    .flatMap((folder) =>
      fs
        .readdirSync(inProject(folder), { recursive: true })
        .filter((file) => /\.(m|mm|swift)$/.test(file))
        .map((file) => read(folder, file)),
    );
  const needed = Object.keys(GUARDED_CODE).filter((key) =>
    sources.some((source) => GUARDED_CODE[key].test(source)),
  );
  expect(permissions).toEqual(needed);
});

test("each permission has its words in each of the app's languages", () => {
  const folders = fs.readdirSync(inProject('src/utils/words'), { withFileTypes: true });
  const languages = folders.filter((entry) => entry.isDirectory()).map(({ name }) => name);
  expect(allOf(/path = LawnCareCrew\/(\w+)\.lproj\/InfoPlist/g)).toEqual(languages);
  for (const language of languages) {
    const strings = read(TARGET, `${language}.lproj/InfoPlist.strings`);
    expect(allOf(/^"(\w+)" = ".+";$/gm, strings)).toEqual(permissions);
    for (const key of permissions) expect(strings.includes(info[key])).toBe(language === 'en');
  }
});

test('the scene that Info.plist names has a class', () => {
  const { UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const classes = allOf(/^class (\w+):.*UIWindowSceneDelegate/gm, delegates);
  expect(classes.map((name) => `$(PRODUCT_MODULE_NAME).${name}`)).toEqual([
    scene.UISceneDelegateClassName,
  ]);
});

test('the app answers the address that the server sends a sign-in back to', () => {
  const schemes = info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
  expect(schemes.map((scheme) => `${scheme}:`)).toEqual([new URL(RETURN_TO.native).protocol]);
});

test('the icon is 1024 px and opaque', async () => {
  const icon = inProject(TARGET, 'Images.xcassets/AppIcon.appiconset/icon.png');
  expect(await sharp(icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

/** A copy of the project, in which a build phase runs as Xcode would start it. */
function build() {
  const copy = copyOf(
    'package.json',
    'ios/firebase-settings.sh',
    'ios/network-settings.sh',
    'scripts/require-https.js',
  );
  copy.write('built/App.app/Info.plist', '');
  // plutil comes with macOS. This one notes what it was asked to change.
  copy.write('bin/plutil', '#!/bin/sh\necho "$2 $4" >> "$5"\n', { mode: 0o755 });

  const runPhase = (name, configuration = 'Release') =>
    copy.run('sh', ['-c', JSON.parse(project.match(`shellScript = (".*${name}.*");`)[1])], {
      CONFIGURATION: configuration,
      INFOPLIST_PATH: 'App.app/Info.plist',
      NODE_BINARY: process.execPath,
      PATH: `${copy.path('bin')}:${process.env.PATH}`,
      PODFILE_DIR: copy.path('ios'),
      REACT_NATIVE_PATH: inProject('node_modules/react-native'),
      SRCROOT: copy.path('ios'),
      TARGET_BUILD_DIR: copy.path('built'),
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'App.app',
    });
  return { ...copy, runPhase, plistChanges: () => copy.read('built/App.app/Info.plist') };
}

describe('the network phase', () => {
  function runWith(serverUrl, configuration) {
    const { write, runPhase, plistChanges } = build();
    write('app.json', JSON.stringify({ serverUrl }));
    return { ...runPhase('network-settings', configuration), plistChanges: plistChanges() };
  }

  test('leaves a release with no plain HTTP, even to the local network', () => {
    expect(runWith('https://crew.example')).toMatchObject({
      status: 0,
      stderr: '',
      plistChanges: '',
    });
    expect(Object.values(info.NSAppTransportSecurity)).toEqual([false, false]);
  });

  test('lets a debug build reach the local network', () => {
    expect(runWith('http://localhost:8080', 'Debug')).toMatchObject({
      status: 0,
      plistChanges: 'NSAppTransportSecurity.NSAllowsLocalNetworking YES\n',
    });
  });

  test.each(['http://localhost:8080', 'crew.example', 'https://', undefined])(
    'refuses a release for %s',
    (serverUrl) => {
      expect(runWith(serverUrl)).toMatchObject({
        status: 1,
        stderr: `error: A release needs an https:// serverUrl in app.json, not "${serverUrl}".\n`,
      });
    },
  );
});

describe('the Firebase phase', () => {
  const BUNDLED = 'built/App.app/GoogleService-Info.plist';

  test("bundles Firebase's file, and lets messages wake the app", () => {
    const copy = build();
    copy.write('ios/GoogleService-Info.plist', 'made up');
    expect(copy.runPhase('firebase-settings').status).toBe(0);
    expect(copy.read(BUNDLED)).toBe('made up');
    expect(copy.plistChanges()).toBe('UIBackgroundModes ["remote-notification"]\n');
  });

  test("without the file, asks for nothing and removes an earlier build's", () => {
    const copy = build();
    copy.write(BUNDLED, 'left over');
    expect(copy.runPhase('firebase-settings').status).toBe(0);
    expect(copy.has(BUNDLED)).toBe(false);
    expect(copy.plistChanges()).toBe('');
  });
});
