import { useSearchParams } from 'react-router-dom';

/** Returns `[filters, changeFilters]`. Filters live in the URL, so that they survive Back and can be shared. */
export function useFilters() {
  const [searchParams, setSearchParams] = useSearchParams();

  function changeFilters(changes) {
    const filters = { ...Object.fromEntries(searchParams), ...changes };
    setSearchParams(
      Object.entries(filters).filter(([, value]) => value),
      { replace: true, preventScrollReset: true, flushSync: true },
    );
  }

  return [Object.fromEntries(searchParams), changeFilters];
}
