/**
 * An install from a tarball or a git URL ignores every lock file, so the package carries the
 * server's libraries inside it, at the lock's versions.
 */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { satisfies } from 'semver';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { dependencies, bundleDependencies, engines } = readJson('package.json');
const { packages } = readJson('package-lock.json');

/** Such a library must be fetched on the server, whose system may not be the packer's. */
const hasBinaryPerSystem = (name) =>
  Object.keys(packages[`node_modules/${name}`].optionalDependencies ?? {}).some(
    (part) => packages[`node_modules/${part}`]?.os,
  );

test('bundleDependencies names every dependency that is the same on all systems', () => {
  assert.deepEqual(
    bundleDependencies.toSorted(),
    Object.keys(dependencies).filter((name) => !hasBinaryPerSystem(name)),
  );
});

test('every dependency is pinned to the version in the lock', () => {
  for (const [name, version] of Object.entries(dependencies)) {
    assert.equal(version, packages[`node_modules/${name}`].version, name);
  }
});

test("the server's libraries run on the oldest Node that the package allows", () => {
  const oldest = `${engines.node.replace('>=', '')}.0`;
  const tooNew = Object.entries(packages).filter(
    ([, library]) => !library.dev && !satisfies(oldest, library.engines?.node ?? '*'),
  );
  assert.deepEqual(
    tooNew.map(([path]) => path),
    [],
  );
});

test('the lock names no registry', () => {
  assert.deepEqual(
    Object.keys(packages).filter((path) => packages[path].resolved),
    [],
  );
});
