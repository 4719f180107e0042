const ITEMS_PER_STEP = 25;

/** A long computation that yields wherever it can be suspended, with its loop's progress if known. */
export type Task<Result> = Generator<number | undefined, Result, undefined>;

export function runTask<Result>(task: Task<Result>): Result {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
  }
}

export function* forEachInSteps<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Task<void> {
  for (const [index, item] of items.entries()) {
    if (index % ITEMS_PER_STEP === 0) yield index / items.length;
    visitItem(item, index);
  }
}
