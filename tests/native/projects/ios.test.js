// These read the project's files and run its own build script. Nothing here runs Xcode.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { app, inProject, manifest, read } from './files.js';

const TARGET = 'ios/LawnCareCrew';
const info = read(TARGET, 'Info.plist');
const delegates = read(TARGET, 'AppDelegate.swift');
const project = read(`${TARGET}.xcodeproj/project.pbxproj`);

const valueOf = (key) => info.match(new RegExp(`<key>${key}</key>\\s*(.*)`))?.[1];

test('the name and version are those of app.json and package.json', () => {
  expect(valueOf('CFBundleDisplayName')).toBe(`<string>${app.displayName}</string>`);
  expect(delegates).toContain(`withModuleName: "${app.name}"`);
  expect(new Set(project.match(/(?<=MARKETING_VERSION = ).*(?=;)/g))).toEqual(
    new Set([manifest.version]),
  );
});

test('the camera is the only permission, and says what it is for', () => {
  expect(info.match(/\w+UsageDescription/g)).toEqual(['NSCameraUsageDescription']);
  expect(valueOf('NSCameraUsageDescription')).toContain('before and after photos');
});

test('Info.plist allows no cleartext, even to the local network', () => {
  expect(valueOf('NSAllowsArbitraryLoads')).toBe('<false/>');
  expect(valueOf('NSAllowsLocalNetworking')).toBe('<false/>');
  expect(info).not.toContain('NSExceptionDomains');
});

test('the window belongs to a scene, as the iOS 27 SDK demands', () => {
  expect(valueOf('UISceneDelegateClassName')).toContain('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(delegates).toContain('class SceneDelegate');
  expect(delegates).toContain('UIWindow(windowScene:');
});

test('the privacy manifest names what the server keeps, and no tracking', () => {
  const privacy = read(TARGET, 'PrivacyInfo.xcprivacy');
  expect(privacy.match(/(?<=<string>NSPrivacyCollectedDataType)(?!Purpose)\w+/g)).toEqual([
    'EmailAddress',
    'UserID',
    'PhotosorVideos',
    'OtherUserContent',
  ]);
  expect(privacy).not.toMatch(/Tracking<\/key>\s*<true/);
});

test('the icon is 1024 px and opaque', async () => {
  const icon = inProject(TARGET, 'Images.xcassets/AppIcon.appiconset/icon.png');
  expect(await sharp(icon).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('image-resizer is patched: no stale pods, no AssetsLibrary, no crash on a full disk', () => {
  const library = 'node_modules/@bam.tech/react-native-image-resizer';
  const source = read(library, 'ios/ImageResizer.mm');
  expect(read(library, 'react-native-image-resizer.podspec')).not.toMatch(
    /RCT-Folly|React-Codegen|AssetsLibrary/,
  );
  expect(source).not.toMatch(/AssetsLibrary|ALAsset/);
  expect(source).toMatch(/@try \{\s+NSDictionary \* response = +transformImage/);
});

describe("a release build's network phase", () => {
  /** Runs the phase's script as Xcode would, on a copy of the project with this address. */
  function runPhase(serverUrl) {
    const script = JSON.parse(project.match(/shellScript = (".*network-settings.*");/)[1]);
    const copy = fs.mkdtempSync(join(tmpdir(), 'release-'));
    for (const path of ['package.json', 'ios/network-settings.sh', 'scripts/require-https.js']) {
      fs.cpSync(inProject(path), join(copy, path));
    }
    fs.writeFileSync(join(copy, 'app.json'), JSON.stringify({ serverUrl }));
    const result = spawnSync('sh', ['-c', script], {
      encoding: 'utf8',
      env: {
        ...process.env,
        CONFIGURATION: 'Release',
        NODE_BINARY: process.execPath,
        PODFILE_DIR: join(copy, 'ios'),
        REACT_NATIVE_PATH: inProject('node_modules/react-native'),
        SRCROOT: join(copy, 'ios'),
      },
    });
    fs.rmSync(copy, { recursive: true });
    return result;
  }

  test('is one of the build phases', () => {
    expect(project).toMatch(/buildPhases = \([^)]*Apply network settings/);
  });

  test('takes HTTPS', () => {
    expect(runPhase('https://crew.example')).toMatchObject({ status: 0, stderr: '' });
  });

  test.each(['http://localhost:8080', 'crew.example', 'https://', undefined])(
    'refuses %s',
    (serverUrl) => {
      expect(runPhase(serverUrl)).toMatchObject({
        status: 1,
        stderr: `error: A release needs an https:// serverUrl in app.json, not "${serverUrl}".\n`,
      });
    },
  );
});
