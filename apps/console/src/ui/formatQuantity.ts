/** Examples: "1 bin", "1,08,130 lights". */
export function formatQuantity(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${count.toLocaleString('en-IN')} ${count === 1 ? noun : pluralNoun}`;
}
