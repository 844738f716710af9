// Fails if an exported phone bundle is too large or contains development or browser code. Run it after `expo export`.
import { readFileSync, statSync } from 'node:fs';
import * as z from 'zod';

const EXPORT_DIRECTORY = new URL('../apps/mobile/dist/', import.meta.url);
const MAX_BYTECODE_BYTES = 6_000_000;
/** The contract's index includes the console's schemas. The app imports `@civic/contract/phone`. */
const FORBIDDEN_SOURCE = /apps\/(mobile\/(dev|test)|preview)\/|\/react-native-web\/|contract\/src\/index\.ts$/;
/** Its presence shows that the source map has the path format that FORBIDDEN_SOURCE expects. */
const REQUIRED_SOURCE = 'apps/mobile/src/device/native/createNativeDeviceServices.ts';

const bundleSchema = z.object({ bundle: z.string().endsWith('.hbc') });
const metadataSchema = z.object({ fileMetadata: z.object({ android: bundleSchema, ios: bundleSchema }) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportedJson<Output>(path: string, schema: z.ZodType<Output>): Output {
  return schema.parse(JSON.parse(readFileSync(new URL(path, EXPORT_DIRECTORY), 'utf8')));
}

for (const [platform, { bundle }] of Object.entries(readExportedJson('metadata.json', metadataSchema).fileMetadata)) {
  const { sources } = readExportedJson(`${bundle}.map`, sourceMapSchema);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) throw new Error(`The ${platform} bundle contains:\n${forbiddenSources.join('\n')}`);
  if (!sources.some((source) => source.endsWith(REQUIRED_SOURCE)))
    throw new Error(`The ${platform} bundle lacks ${REQUIRED_SOURCE}`);

  const { size } = statSync(new URL(bundle, EXPORT_DIRECTORY));
  console.log(`${platform}: ${sources.length} modules, ${size} bytes of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) throw new Error(`The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`);
}
