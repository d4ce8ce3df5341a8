export interface TaskQueue {
  /** Runs `task` after all earlier tasks have settled. A task must not await a later task of the same queue. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
  };
}
