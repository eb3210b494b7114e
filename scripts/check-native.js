// What can be checked of the phone builds without Xcode or the Android SDK. It compiles no native code.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const PLATFORMS = ['ios', 'android'];
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const root = fileURLToPath(new URL('..', import.meta.url));
const inModules = (...path) => join(root, 'node_modules', ...path);
const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));
const run = (file, args) => promisify(execFile)(file, args, { cwd: root, maxBuffer: 2 ** 26 });
const runNode = (script, args) => run(process.execPath, [inModules(script), ...args]);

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

async function checkAutolinking(libraries) {
  const { stdout } = await runNode('react-native/cli.js', ['config']);
  const { project, dependencies } = JSON.parse(stdout);
  for (const platform of PLATFORMS) {
    if (!project[platform]) throw new Error(`No ${platform} project was found.`);
    const unlinked = libraries.find(({ name }) => !dependencies[name]?.platforms[platform]);
    if (unlinked) throw new Error(`${unlinked.name} does not link on ${platform}.`);
  }
  return `${libraries.length} libraries`;
}

async function checkCodegen(platform, libraries, output) {
  const folder = join(output, `codegen-${platform}`);
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  const { stdout, stderr } = await runNode(script, ['-p', root, '-t', platform, '-o', folder]);
  const files = existsSync(folder) ? await readdir(folder, { recursive: true }) : [];
  const specs = libraries.flatMap(({ codegenConfig }) =>
    codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [],
  );
  const missing = specs.find((spec) => !files.some((file) => file.includes(spec)));
  if (missing) throw new Error(`Nothing was generated for ${missing}.\n${stdout}${stderr}`);
  return `${specs.length} specs`;
}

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
await report('autolinking', checkAutolinking(nativeLibraries));
for (const platform of PLATFORMS) {
  await report(`${platform} codegen`, checkCodegen(platform, nativeLibraries, scratch));
  await report(`${platform} release bundle`, checkReleaseBundle(platform, scratch));
}
await rm(scratch, { recursive: true });
