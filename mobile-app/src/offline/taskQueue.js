/** Gives a function that runs async tasks strictly one after another. A failure stops only its own task. */
export function createTaskQueue() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
