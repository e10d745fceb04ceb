/** A binary heap that gives up its highest `value` first. The same pushes always give the same order of ties. */
export class MaxHeap<T extends { value: number }> {
  private readonly items: T[] = [];

  push(item: T): void {
    const { items } = this;
    let hole = items.length;
    while (hole > 0) {
      const parent = (hole - 1) >> 1;
      if (items[parent]!.value >= item.value) break;
      items[hole] = items[parent]!;
      hole = parent;
    }
    items[hole] = item;
  }

  pop(): T | undefined {
    const { items } = this;
    const top = items[0];
    const sinking = items.pop();
    if (!sinking || items.length === 0) return top;
    let hole = 0;
    for (let child = 1; child < items.length; child = 2 * hole + 1) {
      if (child + 1 < items.length && items[child + 1]!.value > items[child]!.value) child++;
      if (items[child]!.value <= sinking.value) break;
      items[hole] = items[child]!;
      hole = child;
    }
    items[hole] = sinking;
    return top;
  }
}
