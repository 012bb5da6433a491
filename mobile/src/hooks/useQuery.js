import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { coalesceCalls } from '../services/coalesceCalls.js';

/**
 * Calls the service function `load(params)` when the screen gains focus and, if `isLive`, whenever stored
 * data changes. Returns `{ data, error, reload }`; `data` is undefined until the first result.
 */
export function useQuery(load, params = null, { isLive = true } = {}) {
  const { subscribeToData } = useServices();
  const [result, setResult] = useState({ data: undefined, error: null });
  const [reloadCount, setReloadCount] = useState(0);
  const requestKey = JSON.stringify({ params, reloadCount });

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      let data;
      const runQuery = coalesceCalls(async () => {
        try {
          data = await load(JSON.parse(requestKey).params);
          if (isCurrent) setResult({ data, error: null });
        } catch (error) {
          // A failed refresh keeps the data of this request on screen.
          if (isCurrent) setResult({ data, error });
        }
      });
      runQuery();
      const unsubscribe = isLive ? subscribeToData(runQuery) : null;
      return () => {
        isCurrent = false;
        unsubscribe?.();
      };
    }, [load, requestKey, isLive, subscribeToData]),
  );

  const reload = useCallback(() => {
    setResult((previous) => ({ ...previous, error: null }));
    setReloadCount((count) => count + 1);
  }, []);

  return { ...result, reload };
}
