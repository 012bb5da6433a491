import { passwordSetupSchema } from '@midrail/rules/src/schemas/passwordLinks.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocation } from 'react-router-dom';
import { Form, SubmitButton } from '../../components/form/Form.jsx';
import { TextField } from '../../components/form/FormFields.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { QueryState } from '../../components/ui/QueryState.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { AuthLayout } from '../../layouts/AuthLayout.jsx';
import { callApi } from '../../lib/api.js';
import { NewPasswordField } from './NewPasswordField.jsx';

function SetPasswordForm({ token, email, isAdmin }) {
  const redemption = useMutation({
    mutationFn: (values) => callApi('POST', '/password-link/redeem', values),
  });
  const schemaForm = useSchemaForm({
    schema: passwordSetupSchema,
    defaultValues: { token, email, newPassword: '' },
    onSubmit: redemption.mutateAsync,
  });

  if (redemption.isSuccess) {
    return (
      <>
        <Notice tone="success" title="Your password is set.">
          Sign in to the {isAdmin ? 'console or the phone app' : 'Midrail app on your phone'} as {email}.
        </Notice>
        {isAdmin && (
          <Button to="/" variant="primary" className="min-h-11 w-full">
            Open the console
          </Button>
        )}
      </>
    );
  }
  return (
    <Form {...schemaForm} actions={<SubmitButton className="min-h-11 w-full">Set password</SubmitButton>}>
      <TextField name="email" label="Email" autoComplete="username" readOnly />
      <NewPasswordField />
    </Form>
  );
}

export default function SetPasswordPage() {
  const token = useLocation().hash.slice(1);
  // Never reloaded: once the link is used, a reload would report it as expired.
  const query = useQuery({
    queryKey: ['password-link', token],
    queryFn: () => callApi('POST', '/password-link/inspect', { token }),
    staleTime: 'static',
  });

  if (query.error?.status === 404)
    return <AuthLayout title="This link no longer works" subtitle={query.error.message} />;
  return (
    <AuthLayout
      title="Set your password"
      subtitle={query.data && `Welcome to Midrail, ${query.data.displayName}.`}
    >
      <QueryState query={query}>
        {(user) => <SetPasswordForm key={token} token={token} {...user} />}
      </QueryState>
    </AuthLayout>
  );
}
