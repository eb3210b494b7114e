import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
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
