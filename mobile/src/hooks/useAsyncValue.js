import { useEffect, useState } from 'react';

/** Returns the result of `load(key)`, or undefined while it loads. A rejection goes to the error boundary. */
export function useAsyncValue(load, key) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    load(key).then(
      (value) => isCurrent && setResult({ key, value }),
      (error) => isCurrent && setResult({ key, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, key]);

  if (!result || result.key !== key) return undefined;
  if (result.error) throw result.error;
  return result.value;
}
