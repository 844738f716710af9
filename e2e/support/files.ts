import { test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

/** Returns the path of a new file for a file chooser. Playwright takes seconds to pass a large buffer to the page. */
export async function writeTestFile(name, content) {
  const path = test.info().outputPath(name);
  await writeFile(path, content);
  return path;
}
