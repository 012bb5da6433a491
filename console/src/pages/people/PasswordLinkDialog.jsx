import { PASSWORD_LINK_DAYS } from '@midrail/rules/src/schemas/passwordLinks.js';
import { useMutation } from '@tanstack/react-query';
import { Check, Copy, KeyRound } from 'lucide-react';
import { Field } from '../../components/form/Field.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Dialog, DialogActions } from '../../components/ui/Dialog.jsx';
import { ErrorNotice, Notice } from '../../components/ui/Notice.jsx';
import { callApi } from '../../lib/api.js';

const UNSENT_REASONS = { failed: 'The e-mail could not be sent.', notConfigured: 'E-mail is not set up.' };

function EmailNotice({ emailStatus, email }) {
  if (emailStatus === 'sent') return <Notice tone="success">Sent to {email}.</Notice>;
  return (
    <Notice tone="warning" title={UNSENT_REASONS[emailStatus]}>
      Copy the link and send it to them yourself.
    </Notice>
  );
}

export function PasswordLinkDialog({ person, onClose }) {
  const creation = useMutation({ mutationFn: () => callApi('POST', `/users/${person.id}/password-link`) });
  const link = creation.data;
  // Browsers offer the clipboard only over HTTPS, and may refuse it.
  const copying = useMutation({ mutationFn: async () => navigator.clipboard.writeText(link.url) });
  const buttonProps = link
    ? {
        icon: copying.isSuccess ? Check : Copy,
        onClick: () => copying.mutate(),
        children: copying.isSuccess ? 'Copied' : 'Copy link',
      }
    : { icon: KeyRound, onClick: () => creation.mutate(), children: 'Create link' };

  return (
    <Dialog
      title={`Password link for ${person.displayName}`}
      description={`They choose their own password at this link. It works once, for ${PASSWORD_LINK_DAYS} days, and replaces any earlier link.`}
      onClose={onClose}
    >
      <ErrorNotice error={creation.error} />
      {link && (
        <>
          <EmailNotice emailStatus={link.emailStatus} email={person.email} />
          <Field label="Link" error={copying.isError && 'Select the link and copy it with the keyboard.'}>
            {(inputProps) => (
              <input
                readOnly
                value={link.url}
                onFocus={(event) => event.target.select()}
                className="field"
                {...inputProps}
              />
            )}
          </Field>
        </>
      )}
      <DialogActions>
        <Button onClick={onClose}>{link ? 'Done' : 'Not now'}</Button>
        <Button variant="primary" isBusy={creation.isPending} {...buttonProps} />
      </DialogActions>
    </Dialog>
  );
}
