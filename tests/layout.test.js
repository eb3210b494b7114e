import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

test('src holds exactly components, screens and utils', () => {
  assert.deepEqual(readdirSync('src').sort(), ['components', 'screens', 'utils']);
});

for (const [filePath, target, allowed] of [
  ['src/screens/x.js', '../utils/state/hooks.js', true],
  ['src/screens/x.js', '../utils/sync/outbox.js', false],
  ['src/components/x.js', '../utils/state/hooks.js', false],
  ['src/utils/state/x.js', '../../components/Text.js', false],
  ['src/utils/sync/x.js', '../device/storage.js', false],
  ['src/utils/rules/x.js', '../api/auth.js', false],
  ['server/x.js', '../src/utils/rules/stops.js', true],
  ['server/x.js', '../src/utils/sync/view.js', false],
  ['server/work/x.js', '../schedule/stops.js', true],
  ['server/schedule/x.js', '../work/stops.js', false],
  ['server/db/x.js', '../accounts/crews.js', false],
  ['office/x.js', '../server/forms/english.js', true],
  ['office/x.js', '../server/Refusal.js', false],
]) {
  test(`ESLint ${allowed ? 'lets' : 'does not let'} ${filePath} import ${target}`, async () => {
    const [{ messages }] = await new ESLint().lintText(`import '${target}';\n`, { filePath });

    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      allowed ? [] : ['import-x/no-restricted-paths'],
    );
  });
}

test('ESLint does not let a screen hold a bare string', async () => {
  const code = 'export const screen = (Text) => <Text>Hello</Text>;\n';
  const [{ messages }] = await new ESLint().lintText(code, { filePath: 'src/screens/x.js' });

  assert.deepEqual(
    messages.map(({ ruleId }) => ruleId),
    ['no-restricted-syntax'],
  );
});

test('a migration imports no live code', () => {
  const folder = path.resolve('server/db/migrations');
  const imported = readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(folder, name))
    .flatMap((file) =>
      Array.from(
        readFileSync(file, 'utf8').matchAll(/^(?:import .*|\}) from '(\..*)';$/gm),
        (match) => path.resolve(path.dirname(file), match[1]),
      ),
    );

  assert.ok(imported.length > 0);
  assert.deepEqual(
    imported.filter((file) => !file.startsWith(folder)),
    [],
  );
});
