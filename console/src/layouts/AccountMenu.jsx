import { getInitials } from '@midrail/rules';
import { passwordChangeSchema } from '@midrail/rules/src/schemas/auth.js';
import { ChevronsUpDown, KeyRound, LogOut } from 'lucide-react';
import { useState } from 'react';
import { FormDialog } from '../components/form/FormDialog.jsx';
import { PasswordField } from '../components/form/FormFields.jsx';
import { IconTile } from '../components/ui/IconTile.jsx';
import { Menu } from '../components/ui/Menu.jsx';
import { callApi } from '../lib/api.js';
import { mergeClasses } from '../lib/mergeClasses.js';
import { setToken } from '../lib/session.js';
import { NewPasswordField } from '../pages/auth/NewPasswordField.jsx';

async function signOut() {
  // The browser forgets the token even when the server cannot be told.
  await callApi('POST', '/auth/logout').catch(() => null);
  setToken(null);
  // Loading the app afresh drops everything that this user had open or cached.
  window.location.assign(import.meta.env.BASE_URL);
}

export function AccountMenu({ user, isExpanded }) {
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const items = [
    { label: 'Change password', icon: KeyRound, onSelect: () => setIsChangingPassword(true) },
    { label: 'Sign out', icon: LogOut, onSelect: signOut },
  ];
  return (
    <>
      <Menu items={items} align="start">
        <button
          type="button"
          className={mergeClasses(
            'flex items-center justify-center gap-2.5 rounded-2xl text-left',
            isExpanded && 'border p-2 hover:bg-field',
          )}
        >
          <span className="sr-only">Account</span>
          <IconTile className="rounded-full">{getInitials(user.displayName)}</IconTile>
          {isExpanded && (
            <>
              <span className="min-w-0 grow">
                <span className="block truncate font-semibold">{user.displayName}</span>
                <span className="block truncate text-xs text-secondary">{user.email}</span>
              </span>
              <ChevronsUpDown size={16} className="shrink-0 text-secondary" />
            </>
          )}
        </button>
      </Menu>
      {isChangingPassword && (
        <FormDialog
          title="Change password"
          description="This signs you out everywhere else, including on your phone."
          schema={passwordChangeSchema}
          defaultValues={{ currentPassword: '', newPassword: '' }}
          onSave={(values) => callApi('POST', '/auth/password', values)}
          onClose={() => setIsChangingPassword(false)}
        >
          <PasswordField name="currentPassword" label="Current password" autoComplete="current-password" />
          <NewPasswordField />
        </FormDialog>
      )}
    </>
  );
}
