/** Connects long work to whoever shows its progress and can cancel it. */
export interface TaskControl {
  isCancelled(): boolean;
  /** `fraction` runs from 0 to 1. */
  reportProgress(fraction: number): void;
}

export class TaskCancelledError extends Error {
  constructor() {
    super("The task was cancelled");
  }
}

/** For callers that show no progress and never cancel. */
export const UNOBSERVED_TASK: TaskControl = { isCancelled: () => false, reportProgress: () => undefined };

/** Uses a timer, because promises and setImmediate are microtasks in React Native and block touch events. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reports `fraction`, yields to the UI and throws TaskCancelledError if `task` was cancelled. */
export async function advanceTask(task: TaskControl, fraction: number): Promise<void> {
  task.reportProgress(fraction);
  await yieldToUi();
  if (task.isCancelled()) throw new TaskCancelledError();
}

/** Returns a control whose progress from 0 to 1 moves `task` from `startFraction` to `endFraction`. */
export function createSubtask(task: TaskControl, startFraction: number, endFraction: number): TaskControl {
  return {
    isCancelled: task.isCancelled,
    reportProgress: (fraction) =>
      task.reportProgress(startFraction + fraction * (endFraction - startFraction)),
  };
}
