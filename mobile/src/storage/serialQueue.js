/** Returns a function that runs async operations one at a time, in call order. */
export function createSerialQueue() {
  let queueTail = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    // The caller handles the rejection. The queue only needs to know that the operation has settled.
    queueTail = result.catch(() => {});
    return result;
  };
}
