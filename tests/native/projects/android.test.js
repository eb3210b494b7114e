// These hold the project's files to the libraries' and to each other. Nothing here runs Gradle.
import fs from 'node:fs';
import { RETURN_TO } from '../../../src/utils/rules/businessSignIn.js';
import { app, findAll, inProject, packageJson, read, readXml } from './files.js';

const MAIN = 'android/app/src/main';
const manifest = readXml(MAIN, 'AndroidManifest.xml');
const nameOf = ({ attributes }) => attributes['android:name'];

const libraryManifests = Object.keys(packageJson.devDependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((path) => fs.existsSync(inProject(path)))
  .map((path) => readXml(path));

const resourceFiles = fs.readdirSync(inProject(MAIN, 'res'), { recursive: true });
const resourceXml = resourceFiles.filter((file) => file.endsWith('.xml'));
const values = resourceXml
  .map((file) => readXml(MAIN, 'res', file))
  .filter(({ tag }) => tag === 'resources')
  .flatMap(({ children }) => children);

test('the name and version are those of app.json and package.json', () => {
  const activity = read(MAIN, 'java/app/lawncarecrew/MainActivity.kt');
  expect({
    displayName: values.find(({ attributes }) => attributes.name === 'app_name').text,
    name: activity.match(/getMainComponentName\(\): String = "(.*)"/)[1],
    version: read('android/app/build.gradle').match(/versionName "(.*)"/)[1],
  }).toEqual({ displayName: app.displayName, name: app.name, version: packageJson.version });
});

test("with the libraries' manifests merged in, the camera is all that a user is asked for", () => {
  const requests = [manifest, ...libraryManifests].flatMap((xml) =>
    findAll(xml, 'uses-permission'),
  );
  const removed = requests.filter(({ attributes }) => attributes['tools:node'] === 'remove');
  const kept = new Set(requests.map(nameOf));
  expect(kept).toContain('android.permission.ACCESS_FINE_LOCATION');
  for (const request of removed) kept.delete(nameOf(request));

  expect([...kept].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_DATA_SYNC',
    'INTERNET',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('the service that gets a type is one that a library declares', () => {
  const declared = libraryManifests.flatMap((xml) =>
    findAll(xml, 'service').map((service) => xml.attributes.package + nameOf(service)),
  );
  const [service] = findAll(manifest, 'service');
  expect(declared).toContain(nameOf(service));
});

test('a browser can open the address that the server sends a sign-in back to', () => {
  const browsable = findAll(manifest, 'intent-filter').filter((filter) =>
    findAll(filter, 'category').map(nameOf).includes('android.intent.category.BROWSABLE'),
  );
  const addresses = browsable
    .flatMap((filter) => findAll(filter, 'data'))
    .map(({ attributes }) => `${attributes['android:scheme']}://${attributes['android:host']}`);
  expect(addresses).toEqual([RETURN_TO.native]);
});

test('every resource that the manifest, theme and icon name exists', () => {
  const xml =
    read(MAIN, 'AndroidManifest.xml') + resourceXml.map((file) => read(MAIN, 'res', file));
  const references = [...xml.matchAll(/[">]@(color|mipmap|string|style|xml)\/(\w+)/g)];
  const missing = references.filter(
    ([, type, name]) =>
      !values.some(({ tag, attributes }) => tag === type && attributes.name === name) &&
      !resourceFiles.some((file) => file.startsWith(type) && file.includes(`${name}.`)),
  );
  expect(references.length).toBeGreaterThan(0);
  expect(missing).toEqual([]);
});

test('the Google services plugin is the version that React Native Firebase was made for', () => {
  const { sdkVersions } = JSON.parse(read('node_modules/@react-native-firebase/app/package.json'));
  const [, version] = read('android/build.gradle').match(/google-services:([\d.]+)/);
  expect(version).toBe(sdkVersions.android.gmsGoogleServicesGradle);
});

test('Gradle has the memory that a release build needs', () => {
  const [, heapGb, metaspaceMb] = read('android/gradle.properties').match(
    /^org\.gradle\.jvmargs=-Xmx(\d+)g -XX:MaxMetaspaceSize=(\d+)m$/m,
  );
  expect(Number(heapGb)).toBeGreaterThanOrEqual(4);
  expect(Number(metaspaceMb)).toBeGreaterThanOrEqual(1536);
});
