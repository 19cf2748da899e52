/** Small enough that an interpreted chunk delays a touch by tens of milliseconds at most. */
const CHUNK_SIZE = 200;

/** Lets React render, and lets touches and location batches run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function splitIntoChunks<Item>(items: Item[]): { startIndex: number; items: Item[] }[] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, chunkIndex) => {
    const startIndex = chunkIndex * CHUNK_SIZE;
    return { startIndex, items: items.slice(startIndex, startIndex + CHUNK_SIZE) };
  });
}

export async function mapInChunks<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const chunk of splitIntoChunks(items)) {
    results.push(...chunk.items.map(transform));
    await yieldToEventLoop();
  }
  return results;
}
