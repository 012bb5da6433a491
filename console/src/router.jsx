import { createBrowserRouter } from 'react-router-dom';
import { LoadingState } from './components/ui/QueryState.jsx';
import { ConsoleLayout } from './layouts/ConsoleLayout.jsx';
import { CrashPage, NotFoundPage } from './pages/ErrorPages.jsx';

function definePage(path, importPage) {
  return { path, lazy: async () => ({ Component: (await importPage()).default }) };
}

const CONSOLE_PAGES = [
  definePage('', () => import('./pages/overview/OverviewPage.jsx')),
  definePage('records/checks', () => import('./pages/records/ChecksPage.jsx')),
  definePage('records/checks/:id', () => import('./pages/records/CheckPage.jsx')),
  definePage('records/stops', () => import('./pages/records/StopsPage.jsx')),
  definePage('records/stops/:id', () => import('./pages/records/StopPage.jsx')),
  definePage('jsas', () => import('./pages/jsas/JsasPage.jsx')),
  definePage('jsas/:id', () => import('./pages/jsas/editor/JsaEditorPage.jsx')),
  definePage('jsas/:id/versions/:version', () => import('./pages/jsas/JsaVersionPage.jsx')),
  definePage('schedules', () => import('./pages/schedules/SchedulesPage.jsx')),
  definePage('assets', () => import('./pages/assets/AssetsPage.jsx')),
  definePage('assets/labels', () => import('./pages/assets/LabelsPage.jsx')),
  definePage('people', () => import('./pages/people/PeoplePage.jsx')),
  definePage('sites', () => import('./pages/sites/SitesPage.jsx')),
  definePage('change-log', () => import('./pages/changeLog/ChangeLogPage.jsx')),
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: CrashPage,
      HydrateFallback: LoadingState,
      children: [
        definePage('set-password', () => import('./pages/auth/SetPasswordPage.jsx')),
        { path: '/', Component: ConsoleLayout, children: CONSOLE_PAGES },
      ],
    },
  ],
  { basename: '/console' },
);
