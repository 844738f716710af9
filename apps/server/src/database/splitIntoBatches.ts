/** Keeps an insert below PostgreSQL's 65,535 parameters, and its compilation within a few milliseconds. */
const BATCH_SIZE = 500;

export function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += BATCH_SIZE) yield items.slice(index, index + BATCH_SIZE);
}
