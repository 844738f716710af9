/** Returns the first word of `name` that is not an initial: "Lakshmi" for "K.V. Lakshmi Rao". */
export function getGivenName(name: string): string {
  const nameParts = name.replace(/[^\s.]*\./g, '').split(' ');
  return nameParts.find((namePart) => namePart.length > 1) ?? name;
}
