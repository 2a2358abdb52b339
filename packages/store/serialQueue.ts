/** Returns a function that runs each `task` after all earlier tasks have settled. */
export function createSerialQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();

  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
