import { useSyncExternalStore } from 'react';
import { Outlet, ScrollRestoration } from 'react-router-dom';
import { Dialog } from '../components/ui/Dialog.jsx';
import { QueryState } from '../components/ui/QueryState.jsx';
import { useApiQuery } from '../hooks/useApi.js';
import { mergeClasses } from '../lib/mergeClasses.js';
import { getToken, subscribeToToken } from '../lib/session.js';
import { SignInForm } from '../pages/auth/SignInForm.jsx';
import { AuthLayout } from './AuthLayout.jsx';
import { Sidebar } from './Sidebar.jsx';

export function ConsoleLayout() {
  const token = useSyncExternalStore(subscribeToToken, getToken);
  const sessionQuery = useApiQuery('/auth/session', { enabled: Boolean(token) });

  if ((!token && !sessionQuery.data) || sessionQuery.error?.status === 403) {
    return (
      <AuthLayout title="Sign in" subtitle="The Midrail console, for administrators.">
        <SignInForm />
      </AuthLayout>
    );
  }
  if (!sessionQuery.data)
    return (
      <main className="p-8">
        <QueryState query={sessionQuery} />
      </main>
    );

  // When the session ends, the page is hidden but stays mounted, so that nothing typed is lost.
  return (
    <div className={mergeClasses('flex min-h-dvh print:block', !token && 'invisible')}>
      <a
        href="#content"
        className="link fixed -top-20 left-3 z-20 bg-white px-4 py-3 focus:top-3 print:hidden"
      >
        Skip to content
      </a>
      <Sidebar {...sessionQuery.data} />
      <main
        id="content"
        tabIndex={-1}
        className="mx-auto w-full max-w-7xl min-w-0 px-5 py-7 outline-none lg:px-8 print:p-0"
      >
        <Outlet />
      </main>
      <ScrollRestoration />
      {!token && (
        <Dialog
          title="Sign in again"
          description="Your session has ended. Sign in to carry on where you were."
        >
          <SignInForm email={sessionQuery.data.user.email} />
        </Dialog>
      )}
    </div>
  );
}
