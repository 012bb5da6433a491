import * as RadixDialog from '@radix-ui/react-dialog';
import { X } from 'lucide-react';
import { useState } from 'react';
import { mergeClasses } from '../../lib/mergeClasses.js';
import { IconButton } from './Button.jsx';

// A menu item is gone by the time the dialog closes, so its menu's button stands in for it.
function findOpener() {
  const menu = document.activeElement.closest('[role="menu"]');
  return menu ? document.getElementById(menu.getAttribute('aria-labelledby')) : document.activeElement;
}

/** Open while mounted. Without `onClose` it cannot be dismissed. */
export function Dialog({ title, description, className, onClose, children }) {
  const [opener] = useState(findOpener);
  return (
    <RadixDialog.Root open onOpenChange={() => onClose?.()}>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-30 grid grid-cols-1 place-items-center overflow-y-auto bg-ink/50 p-6">
          <RadixDialog.Content
            {...(!description && { 'aria-describedby': undefined })}
            onInteractOutside={(event) => event.preventDefault()}
            onCloseAutoFocus={() => opener?.focus()}
            className={mergeClasses(
              'relative w-full max-w-lg rounded-[20px] bg-white p-6 shadow-xl outline-none',
              className,
            )}
          >
            <RadixDialog.Title className="pr-10 text-lg font-bold">{title}</RadixDialog.Title>
            {description && (
              <RadixDialog.Description className="mt-1 text-secondary">{description}</RadixDialog.Description>
            )}
            <div className="mt-5 space-y-4">{children}</div>
            {onClose && (
              <IconButton
                label="Close"
                icon={X}
                onClick={onClose}
                className="absolute top-5 right-5 bg-fill"
              />
            )}
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

export function DialogActions({ children }) {
  return <div className="flex flex-wrap justify-end gap-2 pt-2">{children}</div>;
}
