import type { Task } from '../../domain/task';
import { yieldToEventLoop } from '../scheduling';

// React Native fires a timer on the next frame at the earliest, so shorter slices would mostly wait.
const SLICE_DURATION_MS = 30;

export interface TaskObserver {
  onProgress?: (fraction: number) => void;
  /** Ends the task with a rejection. */
  signal?: AbortSignal;
}

/** Runs `task` in slices, between which the screen draws its progress and handles touches. */
export async function runInSlices<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskObserver,
): Promise<Result> {
  for (;;) {
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The task was aborted through signal');
    const deadline = performance.now() + SLICE_DURATION_MS;
    let step = task.next();
    while (!step.done && performance.now() < deadline) step = task.next();
    if (step.done) return step.value;
    if (step.value !== undefined) onProgress?.(step.value);
  }
}
