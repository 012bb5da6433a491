import { ArrowLeft } from 'lucide-react';
import { useLocation, useNavigate } from 'react-router-dom';
import { IconButton } from '../components/ui/Button.jsx';
import { mergeClasses } from '../lib/mergeClasses.js';

// Going back keeps the list's filters and page. A page opened directly has nothing to go back to.
function BackButton({ parentPath }) {
  const navigate = useNavigate();
  const isFirstPage = useLocation().key === 'default';
  return (
    <IconButton
      label="Back"
      icon={ArrowLeft}
      onClick={() => navigate(isFirstPage ? parentPath : -1)}
      className="size-10 border bg-white"
    />
  );
}

/** With a `pinnedNotice`, the header and that notice stay in view while the page scrolls. */
export function Page({ title, subtitle, parentPath, actions, pinnedNotice, children }) {
  return (
    <div className="flex flex-col gap-5 print:block">
      <title>{`${title} · Midrail`}</title>
      <header
        className={mergeClasses(
          'flex flex-wrap items-center gap-x-4 gap-y-3 print:hidden',
          pinnedNotice && 'sticky top-0 z-10 -m-3 bg-field p-3',
        )}
      >
        {parentPath && <BackButton parentPath={parentPath} />}
        <div className="min-w-0 grow basis-52">
          <h1 className="line-clamp-2 text-2xl font-bold">{title}</h1>
          <p className="mt-0.5 text-secondary">{subtitle}</p>
        </div>
        <div className="flex flex-wrap items-center gap-2">{actions}</div>
        <div className="basis-full empty:hidden">{pinnedNotice}</div>
      </header>
      {children}
    </div>
  );
}

/** A main column beside a narrow one, which comes first when they are stacked. */
export function SplitColumns({ aside, isAsidePinned, children }) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 xl:grid-cols-[minmax(0,1fr)_19rem]">
      <div
        className={mergeClasses(
          'flex flex-wrap gap-5 *:grow *:basis-64 xl:order-last',
          isAsidePinned && 'xl:sticky xl:top-22',
        )}
      >
        {aside}
      </div>
      <div className="space-y-5">{children}</div>
    </div>
  );
}
