/** Splits `items` into runs, between each pair of neighbours for which `isBoundary` is true. */
export function splitWhere<Item>(
  items: readonly Item[],
  isBoundary: (item: Item, nextItem: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  let run: Item[] = [];
  let previous: Item | undefined;
  for (const item of items) {
    if (previous === undefined || isBoundary(previous, item)) {
      run = [];
      runs.push(run);
    }
    run.push(item);
    previous = item;
  }
  return runs;
}
