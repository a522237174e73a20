/** A function that runs the tasks given to it one after another, whether or not they fail. */
export function createSerial() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
