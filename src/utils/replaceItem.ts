/** A copy of `items` with `item` at `index`. An index equal to the length appends. */
export function replaceItem<Item>(items: Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}
