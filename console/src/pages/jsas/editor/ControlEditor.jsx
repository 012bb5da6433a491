import {
  createControlQuestion,
  setControlCritical,
  setControlDescription,
} from '@midrail/rules/src/jsaDefaults.js';
import { Shield, ShieldAlert, UserRound } from 'lucide-react';
import { v4 as createId } from 'uuid';
import { FieldError } from '../../../components/form/Field.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { Checkbox } from '../../../components/ui/Checkbox.jsx';
import { IconTile } from '../../../components/ui/IconTile.jsx';
import { Menu } from '../../../components/ui/Menu.jsx';
import { useChange } from '../../../hooks/useApi.js';
import { callApi } from '../../../lib/api.js';
import { listOwnerOptions } from '../../../lib/options.js';
import { getFieldId } from './draftProblems.js';
import { useEditor, useItemUpdater } from './editorContext.js';
import { AddItemButton, ItemMenu } from './ItemButtons.jsx';
import { ItemText } from './ItemText.jsx';
import { CONTROL, QUESTION } from './outlineItems.js';
import { QuestionList } from './QuestionEditor.jsx';

/** An owner is not part of a version, so a choice takes effect without publishing. */
function OwnerMenu({ controlId }) {
  const { jsa, store, users } = useEditor();
  const change = useChange(async (ownerUserId) => {
    // The server must know the control first.
    await store.saveDraft();
    await callApi('PUT', `/jsas/${jsa.id}/control-owner`, { controlId, ownerUserId });
  });
  const options = [[null, 'No owner'], ...listOwnerOptions(users, jsa.siteId)];
  const ownerName = new Map(options).get(jsa.controlOwners[controlId] ?? null) ?? 'Owner has left the site';
  return (
    <div>
      <Menu
        align="start"
        items={options.map(([userId, label]) => ({ label, onSelect: () => change.mutate(userId) }))}
      >
        <Button
          variant="quiet"
          icon={UserRound}
          isBusy={change.isPending}
          aria-label={`Owner: ${ownerName}`}
          title="Choose the owner"
        >
          <span className="max-w-48 truncate">{ownerName}</span>
        </Button>
      </Menu>
      <FieldError message={change.error?.message} />
    </div>
  );
}

export function ControlEditor({ control, path, label }) {
  const updateControl = useItemUpdater(path);
  const itemProps = { kind: CONTROL, item: control, path, label };
  const questionsPath = [...path, 'questions'];
  return (
    <div role="group" aria-label={label} className="border-t p-3">
      <div className="flex gap-2">
        <IconTile
          icon={control.critical ? ShieldAlert : Shield}
          tone={control.critical ? 'strong' : 'success'}
        />
        <ItemText
          {...itemProps}
          placeholder="What prevents it? Type a control or paste a list."
          className="font-medium"
          onChange={(description) => updateControl(setControlDescription(control, description))}
        />
        <ItemMenu {...itemProps} />
      </div>
      <div className="mt-1.5 space-y-3 pl-12">
        <div className="flex flex-wrap items-start gap-x-3">
          <Checkbox
            label="Critical control"
            checked={control.critical}
            onChange={(event) => updateControl(setControlCritical(control, event.target.checked, createId))}
          />
          <OwnerMenu controlId={control.id} />
          <AddItemButton
            kind={QUESTION}
            path={questionsPath}
            id={getFieldId(control, 'questions')}
            createItem={() => createControlQuestion(createId(), control)}
          />
        </div>
        <QuestionList
          questions={control.questions}
          path={questionsPath}
          isControlCritical={control.critical}
        />
      </div>
    </div>
  );
}
