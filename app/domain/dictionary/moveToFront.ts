/** Returns `items` with those that satisfy `isPreferred` first. Each group keeps its order. */
export function moveToFront<Item>(
  items: readonly Item[],
  isPreferred: (item: Item) => boolean,
): Item[] {
  return [...items.filter(isPreferred), ...items.filter((item) => !isPreferred(item))];
}
