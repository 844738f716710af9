import { isUtf8 } from 'node:buffer';

/** Returns null unless `file` is UTF-8 text. UTF-16 of Latin letters is valid UTF-8, but has zero bytes. */
export function decodeUtf8(file: Buffer): string | null {
  return isUtf8(file) && !file.includes(0) ? new TextDecoder().decode(file) : null;
}

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
