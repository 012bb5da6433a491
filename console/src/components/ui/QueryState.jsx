import { LoaderCircle } from 'lucide-react';
import { Button } from './Button.jsx';
import { ErrorNotice } from './Notice.jsx';

export function LoadingState() {
  return (
    <p role="status" aria-busy className="flex justify-center gap-2 py-16 text-secondary">
      <LoaderCircle size={20} className="motion-safe:animate-spin" />
      Loading
    </p>
  );
}

/** Renders `children(data)` once `query` has data. A failed reload is reported above the earlier data. */
export function QueryState({ query: { data, error, refetch }, children }) {
  return (
    <>
      <ErrorNotice error={error} action={<Button onClick={() => refetch()}>Retry</Button>} />
      {data ? children(data) : !error && <LoadingState />}
    </>
  );
}
