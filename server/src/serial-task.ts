/** Returns a function that runs `task` after its earlier runs have settled, so that no two runs overlap. */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  return () => (lastRun = lastRun.then(task, task));
}
