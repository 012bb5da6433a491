import { isBlank } from '@midrail/rules';
import { ArrowDown, ArrowUp, Plus, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { FieldError } from '../../../components/form/Field.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog.jsx';
import { ActionsMenu } from '../../../components/ui/Menu.jsx';
import { getAtPath } from './draftProblems.js';
import { useDraftState, useEditor, useProblemMessage } from './editorContext.js';
import { editAndFocus } from './outlineItems.js';

/** Appends an item to the list at `path`, and shows the problem whose field is `id`. */
export function AddItemButton({
  kind,
  path,
  id,
  createItem = kind.createItem,
  variant = 'quiet',
  className,
}) {
  const { store } = useEditor();
  const [refusal, setRefusal] = useState(null);
  const problemMessage = useProblemMessage(id);

  function addItem() {
    const item = createItem('');
    setRefusal(editAndFocus(() => store.editOutline(path, (items) => items.push(item)), kind, item));
  }

  return (
    <div>
      <Button
        id={id}
        data-list-path={path.join('.')}
        variant={variant}
        icon={Plus}
        onClick={addItem}
        onBlur={() => setRefusal(null)}
        className={className}
      >
        Add {kind.noun}
      </Button>
      <FieldError message={refusal ?? problemMessage} />
    </div>
  );
}

export function ItemMenu({ kind, item, path, label }) {
  const { store } = useEditor();
  const [isConfirming, setIsConfirming] = useState(false);
  const listPath = path.slice(0, -1);
  const index = path.at(-1);
  const isLast = useDraftState(({ outline }) => getAtPath(outline, listPath)?.length === index + 1);
  const hasChildren = Object.values(item).some((value) => Array.isArray(value) && value.length > 0);
  const isEmpty = !hasChildren && isBlank(item[kind.textField]);

  const moveItem = (offset) =>
    store.editOutline(listPath, (items) => items.splice(index + offset, 0, ...items.splice(index, 1)));

  function removeItem() {
    flushSync(() => store.editOutline(listPath, (items) => items.splice(index, 1)));
    // The focused button has gone with its item, so focus moves to the list's Add button.
    document.querySelector(`[data-list-path="${listPath.join('.')}"]`).focus({ preventScroll: true });
  }

  const menuItems = [
    index > 0 && { label: 'Move up', icon: ArrowUp, onSelect: () => moveItem(-1) },
    !isLast && { label: 'Move down', icon: ArrowDown, onSelect: () => moveItem(1) },
    {
      label: 'Remove',
      icon: Trash2,
      isDangerous: true,
      onSelect: isEmpty ? removeItem : () => setIsConfirming(true),
    },
  ];
  return (
    <>
      <ActionsMenu name={label} items={menuItems} className="mt-1" />
      {isConfirming && (
        <ConfirmDialog
          title={`Remove this ${kind.noun}${hasChildren ? ' and everything under it' : ''}?`}
          description={item[kind.textField]}
          confirmLabel="Remove"
          onConfirm={removeItem}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
