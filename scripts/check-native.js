// What can be checked of the phone builds without Xcode or the Android SDK. It compiles no native code.
import { execFile } from 'node:child_process';
import {
  cp,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  symlink,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const PROJECT_FILES = [...PLATFORMS, 'package.json', 'react-native.config.cjs'];
const BUILD_OUTPUT = ['build', 'Pods', '.gradle', '.cxx'];
const FIREBASE_FILES = ['android/app/google-services.json', 'ios/GoogleService-Info.plist'];
const IOS_ONLY = ['react-native-inappbrowser-reborn'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = fileURLToPath(new URL('..', import.meta.url));
const inModules = (...path) => join(root, 'node_modules', ...path);
const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));
const run = (file, args, cwd = root) =>
  promisify(execFile)(file, args, { cwd, maxBuffer: 2 ** 26 });
const runNode = (script, args, cwd) => run(process.execPath, [inModules(script), ...args], cwd);

/** The manifests of the direct dependencies that hold iOS code, as every native library here does. */
async function findNativeLibraries() {
  const { dependencies, devDependencies } = await readJson(join(root, 'package.json'));
  const libraries = [];
  for (const name of Object.keys({ ...dependencies, ...devDependencies })) {
    const hasPod = (await readdir(inModules(name))).some((file) => file.endsWith('.podspec'));
    if (hasPod && name !== 'react-native') {
      libraries.push(await readJson(inModules(name, 'package.json')));
    }
  }
  if (libraries.length === 0) throw new Error('No native library is installed.');
  return libraries;
}

/** A copy of the native projects, so that the builder's own Firebase files are left alone. */
async function copyProject(folder, { withFirebase }) {
  for (const path of PROJECT_FILES) {
    const filter = (source) => !BUILD_OUTPUT.includes(basename(source));
    await cp(join(root, path), join(folder, path), { recursive: true, filter });
  }
  await symlink(inModules(), join(folder, 'node_modules'), 'junction');
  for (const path of FIREBASE_FILES) {
    await (withFirebase
      ? writeFile(join(folder, path), '')
      : rm(join(folder, path), { force: true }));
  }
}

async function checkAutolinking(folder, { linked, unlinked }) {
  const { stdout } = await runNode('react-native/cli.js', ['config'], folder);
  const { project, dependencies } = JSON.parse(stdout);
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`No ${platform} project was found.`);
    const links = ({ name }) => Boolean(dependencies[name]?.platforms[platform]);
    const isWanted = ({ name }) => platform === 'ios' || !IOS_ONLY.includes(name);
    const missing = linked.find((library) => isWanted(library) && !links(library));
    if (missing) throw new Error(`${missing.name} does not link on ${platform}.`);
    const extra = unlinked.find(links);
    if (extra) throw new Error(`${extra.name} links on ${platform} without its config file.`);

    // Codegen reads the list from here, as it does after `pod install`.
    const generated = join(folder, platform, 'build/generated/autolinking');
    await mkdir(generated, { recursive: true });
    await writeFile(join(generated, 'autolinking.json'), stdout);
  }
  return `${linked.length} libraries`;
}

async function checkCodegen(folder, platform, { linked, unlinked }) {
  const output = join(folder, platform);
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  const { stdout, stderr } = await runNode(script, ['-p', folder, '-t', platform, '-o', output]);
  const files = await readdir(output, { recursive: true });
  const specs = linked.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [],
  );
  const missing = specs.find((spec) => !files.some((file) => file.includes(spec)));
  if (missing) throw new Error(`Nothing was generated for ${missing}.\n${stdout}${stderr}`);
  if (platform === 'ios') {
    const list = files.find((file) => file.endsWith('RCTModuleProviders.mm'));
    checkModuleProviders(await readFile(join(output, list), 'utf8'), { linked, unlinked });
  }
  return `${specs.length} specs`;
}

/** iOS finds a module through this generated list, and by no other way. */
function checkModuleProviders(source, { linked, unlinked }) {
  const modulesOf = (libraries) =>
    libraries.flatMap(({ codegenConfig }) =>
      Object.keys(codegenConfig?.ios?.modulesProvider ?? {}),
    );
  const listed = (name) => source.includes(`@"${name}"`);
  const missing = modulesOf(linked).find((name) => !listed(name));
  if (missing) throw new Error(`The module ${missing} is not registered.`);
  const extra = modulesOf(unlinked).find(listed);
  if (extra) throw new Error(`The module ${extra} is registered, but not linked.`);
}

/** One bundle serves with and without Firebase: it asks at launch which modules are there. */
async function checkReleaseBundle(platform, output) {
  if (!HERMESC[process.platform]) throw new Error(`hermesc does not run on ${process.platform}.`);
  const hermesc = inModules('hermes-compiler/hermesc', HERMESC[process.platform]);
  const bundle = join(output, `${platform}.js`);
  const bytecode = join(output, `${platform}.hbc`);
  await runNode('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // As in Gradle and Xcode, which leave this to Hermes.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--assets-dest=${join(output, `assets-${platform}`)}`,
  ]);
  await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);
  return `${((await stat(bytecode)).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

async function report(name, check) {
  try {
    console.log(`ok    ${name}: ${await check}`);
  } catch (error) {
    console.error(`FAIL  ${name}: ${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}

const nativeLibraries = await findNativeLibraries();
const scratch = await mkdtemp(join(tmpdir(), 'check-native-'));
for (const withFirebase of [false, true]) {
  const build = withFirebase ? 'with Firebase' : 'without Firebase';
  const folder = join(scratch, build.replace(' ', '-'));
  const isLinked = ({ name }) => withFirebase || !name.startsWith('@react-native-firebase/');
  const libraries = {
    linked: nativeLibraries.filter(isLinked),
    unlinked: nativeLibraries.filter((library) => !isLinked(library)),
  };
  await copyProject(folder, { withFirebase });
  await report(`autolinking ${build}`, checkAutolinking(folder, libraries));
  for (const platform of PLATFORMS) {
    await report(`${platform} codegen ${build}`, checkCodegen(folder, platform, libraries));
  }
}
for (const platform of PLATFORMS) {
  await report(`${platform} release bundle`, checkReleaseBundle(platform, scratch));
}
await rm(scratch, { recursive: true });
