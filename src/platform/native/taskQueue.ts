type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after the previous one has settled. */
export function createTaskQueue(): EnqueueTask {
  let lastResult = Promise.resolve();
  return task => {
    lastResult = lastResult.then(task, task);
    return lastResult;
  };
}
