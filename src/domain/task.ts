const ITEMS_PER_STEP = 25;

/** A long computation that yields its progress, from 0 to 1, wherever it can be suspended. */
export type Task<Result> = Generator<number, Result, undefined>;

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

/** Runs `task` as the part of a larger task that lies between the fractions `start` and `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  for (;;) {
    const step = task.next();
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}
