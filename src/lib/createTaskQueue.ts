type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in call order. */
export function createTaskQueue(): TaskQueue {
  let previousTask: Promise<unknown> = Promise.resolve();

  return (task) => {
    const result = previousTask.then(task);
    // The caller receives a rejection through `result`; the next task runs either way.
    previousTask = Promise.allSettled([result]);
    return result;
  };
}
