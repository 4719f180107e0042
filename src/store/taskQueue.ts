/** Runs asynchronous tasks one at a time. A task must not await a later task of the same queue. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result> | Result): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  /** Resolves once the tasks enqueued so far have settled. */
  async waitUntilSettled(): Promise<void> {
    await this.lastTask;
  }
}
