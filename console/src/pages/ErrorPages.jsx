import { Compass } from 'lucide-react';
import { Button } from '../components/ui/Button.jsx';
import { Card } from '../components/ui/Card.jsx';
import { EmptyState } from '../components/ui/EmptyState.jsx';
import { AuthLayout } from '../layouts/AuthLayout.jsx';
import { Page } from '../layouts/Page.jsx';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <Card>
        <EmptyState
          icon={Compass}
          title="There is nothing at this address"
          action={<Button to="/">Go to Overview</Button>}
        >
          Check the link, or choose a page from the sidebar.
        </EmptyState>
      </Card>
    </Page>
  );
}

export function CrashPage() {
  return (
    <AuthLayout title="This page did not load" subtitle="Check your connection, then load it again.">
      <Button variant="primary" className="w-full" onClick={() => window.location.reload()}>
        Reload
      </Button>
    </AuthLayout>
  );
}
