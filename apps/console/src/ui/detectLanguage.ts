/** Returns the `lang` attribute for `text`. Undefined keeps the page's language, English. */
export function detectLanguage(text: string): 'te' | undefined {
  return /\p{Script=Telugu}/u.test(text) ? 'te' : undefined;
}
