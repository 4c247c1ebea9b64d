type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks one at a time, in order. A rejection reaches only the caller of that task. */
export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
