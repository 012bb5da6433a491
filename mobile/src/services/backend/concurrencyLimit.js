/** Returns a function that runs async operations in call order, at most `maxActiveCount` at a time. */
export function createConcurrencyLimit(maxActiveCount) {
  const waitingResolvers = [];
  let activeCount = 0;

  return async (operation) => {
    if (activeCount < maxActiveCount) activeCount += 1;
    else await new Promise((resolve) => waitingResolvers.push(resolve));
    try {
      return await operation();
    } finally {
      const resumeNext = waitingResolvers.shift();
      if (resumeNext) resumeNext();
      else activeCount -= 1;
    }
  };
}
