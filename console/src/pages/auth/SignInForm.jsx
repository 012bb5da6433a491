import { loginSchema } from '@midrail/rules/src/schemas/auth.js';
import { Form, SubmitButton } from '../../components/form/Form.jsx';
import { PasswordField, TextField } from '../../components/form/FormFields.jsx';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { callApi } from '../../lib/api.js';
import { queryClient } from '../../lib/queryClient.js';
import { setToken } from '../../lib/session.js';

async function signIn(credentials) {
  const { token } = await callApi('POST', '/auth/login', credentials);
  setToken(token);
  await queryClient.invalidateQueries();
}

export function SignInForm({ email = '' }) {
  const schemaForm = useSchemaForm({
    schema: loginSchema,
    defaultValues: { email, password: '' },
    onSubmit: signIn,
  });
  return (
    <>
      <Form {...schemaForm} actions={<SubmitButton className="min-h-11 w-full">Sign in</SubmitButton>}>
        <TextField name="email" label="Email" type="email" autoComplete="username" />
        <PasswordField name="password" label="Password" autoComplete="current-password" />
      </Form>
      <p className="text-center text-xs text-secondary">
        Forgot your password? Ask an administrator for a link.
      </p>
    </>
  );
}
