import { execFileSync } from 'node:child_process';
import withOkHttpClient from '../plugins/withOkHttpClient';

const TEMPLATE_PATH = 'package/android/app/src/main/java/com/helloworld/MainApplication.kt';

/** Returns MainApplication.kt of the installed Expo version. */
function readTemplate() {
  return execFileSync('tar', ['-xzOf', require.resolve('expo/template.tgz'), TEMPLATE_PATH], { encoding: 'utf8' });
}

async function applyPlugin(contents) {
  const config = withOkHttpClient({});
  const { modResults } = await config.mods.android.mainApplication({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return modResults.contents;
}

test('sets the client factory before React Native loads', async () => {
  expect(await applyPlugin(readTemplate())).toMatch(/super\.onCreate\(\).*setOkHttpClientFactory.*loadReactNative\(/s);
});

test('uses the builder that has no disk cache', async () => {
  expect((await applyPlugin(readTemplate())).match(/createClientBuilder\(.*\)/g)).toEqual(['createClientBuilder()']);
});

test('changes nothing in a second prebuild', async () => {
  const contents = await applyPlugin(readTemplate());

  expect(await applyPlugin(contents)).toBe(contents);
});
