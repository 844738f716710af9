/** Returns the first word of `name` that is not an initial: "Lakshmi" for "K.V. Lakshmi Rao". */
export function getGivenName(name: string): string {
  const words = name.replace(/[^\s.]*\./g, '').split(' ');
  return words.find((word) => word.length > 1) ?? name;
}
