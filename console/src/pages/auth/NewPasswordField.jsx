import { LIMITS } from '@midrail/rules';
import { PasswordField } from '../../components/form/FormFields.jsx';

export function NewPasswordField() {
  const hint = `At least ${LIMITS.passwordMinLength} characters.`;
  return <PasswordField name="newPassword" label="New password" autoComplete="new-password" hint={hint} />;
}
