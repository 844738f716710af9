import { ESLint } from 'eslint';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import typescript from 'typescript-eslint';

// The linted files do not exist, so no TypeScript project contains them.
const eslint = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });

const SCREEN = 'apps/mobile/src/features/example/Example.tsx';

const VIOLATIONS = [
  [SCREEN, '[].toSorted()', 'no-restricted-properties'],
  [SCREEN, 'new Map().values().map(String)', 'no-restricted-syntax'],
  [SCREEN, "({ color: '#0A6B66' })", 'no-restricted-syntax'],
  [SCREEN, '<Icon color="red" />', 'no-restricted-syntax'],
  [SCREEN, '<Text>Sign in</Text>', 'i18next/no-literal-string'],
  [SCREEN, '<Button label="Sign in" />', 'i18next/no-literal-string'],
  [SCREEN, "import 'expo-location'", 'no-restricted-imports'],
  [SCREEN, "import '../../../dev/fakes/fakeLocation'", 'no-restricted-imports'],
  ['apps/mobile/src/ui/Example.tsx', "import '../features/home/HomeScreen'", 'no-restricted-imports'],
  ['apps/console/src/example.ts', "import '../../server/src/config'", 'no-restricted-imports'],
  ['packages/contract/src/example.ts', "import 'node:fs'", 'no-restricted-imports'],
  ['packages/contract/src/example.ts', 'crypto.randomUUID()', 'no-restricted-globals'],
  ['apps/server/src/example.ts', 'process.env.PORT', 'no-restricted-properties'],
  ['apps/server/src/example.ts', 'new Date()', 'no-restricted-syntax'],
];

for (const [filePath, code, expectedRuleId] of VIOLATIONS) {
  test(`${expectedRuleId} rejects ${code} in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });

    assert.ok(
      messages.some(({ ruleId }) => ruleId === expectedRuleId),
      JSON.stringify(messages),
    );
  });
}
