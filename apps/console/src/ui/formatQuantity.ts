export function formatCount(count: number): string {
  return count.toLocaleString('en-IN');
}

/** Examples: "1 bin", "1,08,130 lights". */
export function formatQuantity(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : pluralNoun}`;
}
