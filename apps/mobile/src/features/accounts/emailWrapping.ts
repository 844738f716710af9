/** The zero-width space makes a long address wrap before its domain, instead of in the middle of a word. */
export function allowWrapBeforeDomain(email: string): string {
  return email.replace('@', '\u200b@');
}
