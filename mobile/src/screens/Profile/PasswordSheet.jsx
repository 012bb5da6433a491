import { findPasswordError } from '@midrail/rules';
import { useState } from 'react';
import { Button, ErrorNotice, Notice, PasswordField, Sheet } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';

function PasswordForm({ onChanged }) {
  const { profile } = useServices();
  const [currentPassword, setCurrentPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const currentPasswordError = currentPassword === '' ? 'Enter your current password.' : null;
  const newPasswordError = findPasswordError(newPassword);

  const change = useAction(async () => {
    setHasSubmitted(true);
    if (currentPasswordError || newPasswordError) return;
    await profile.changePassword({ currentPassword, newPassword });
    onChanged();
  });
  const isCurrentPasswordRefused = change.error?.details?.[0].path[0] === 'currentPassword';

  return (
    <>
      <PasswordField
        label="Current password"
        autoComplete="current-password"
        value={currentPassword}
        error={isCurrentPasswordRefused ? change.errorMessage : hasSubmitted && currentPasswordError}
        onChangeText={setCurrentPassword}
      />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        value={newPassword}
        error={hasSubmitted && newPasswordError}
        onChangeText={setNewPassword}
      />
      <ErrorNotice message={!isCurrentPasswordRefused && change.errorMessage} />
      <Button label="Save password" isBusy={change.isRunning} onPress={change.run} />
    </>
  );
}

export function PasswordSheet({ onClose }) {
  const [isChanged, setIsChanged] = useState(false);
  return (
    <Sheet title="Change password" onClose={onClose}>
      {isChanged ? (
        <Notice
          role="status"
          tone="success"
          icon="check-circle"
          title="Password changed"
          message="You have been signed out everywhere else."
          action={{ label: 'Done', onPress: onClose }}
        />
      ) : (
        <PasswordForm onChanged={() => setIsChanged(true)} />
      )}
    </Sheet>
  );
}
