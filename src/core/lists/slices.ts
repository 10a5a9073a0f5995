export type OnProgress = (fraction: number) => void;

const SLICE_MS = 24;
const ITEMS_BETWEEN_CHECKS = 64;

export function letScreenDraw(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Maps a long list in short stretches, so that the screen can draw progress between them. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item, index: number) => Result,
  onProgress?: OnProgress,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    const done = results.push(convert(item, results.length));
    if (
      done % ITEMS_BETWEEN_CHECKS === 0 &&
      Date.now() - sliceStart >= SLICE_MS
    ) {
      onProgress?.(done / items.length);
      await letScreenDraw();
      sliceStart = Date.now();
    }
  }
  return results;
}
