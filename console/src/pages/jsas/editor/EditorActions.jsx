import { formatCount, isStopWorkQuestion } from '@midrail/rules';
import { jsaCopySchema } from '@midrail/rules/src/schemas/catalogue.js';
import { Archive, ArchiveRestore, Copy, Send, Undo2 } from 'lucide-react';
import { useState } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router-dom';
import { FormDialog } from '../../../components/form/FormDialog.jsx';
import { SiteField } from '../../../components/form/SiteField.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { ConfirmDialog } from '../../../components/ui/ConfirmDialog.jsx';
import { ActionsMenu } from '../../../components/ui/Menu.jsx';
import { useChange } from '../../../hooks/useApi.js';
import { callApi } from '../../../lib/api.js';
import { useDraftState, useEditor } from './editorContext.js';
import { focusProblem, SaveStatus } from './EditorNotices.jsx';

/** Returns the confirmation's wording for each action, keyed by the last segment of its API path. */
function describeActions({ version, siteName }, { steps, questions }) {
  const stopCount = questions.filter(isStopWorkQuestion).length;
  return {
    publish: {
      title: `Publish version ${version + 1}?`,
      description: `It has ${formatCount(steps.length, 'step')} and ${formatCount(questions.length, 'question')}, of which ${stopCount} can stop work. Phones at ${siteName} get it when they next sync. A published version cannot be changed.`,
      confirmLabel: 'Publish',
      variant: 'primary',
    },
    discard: {
      title: 'Discard unpublished changes?',
      description: `The editor goes back to version ${version}.`,
      confirmLabel: 'Discard',
    },
    retire: {
      title: 'Retire this JSA?',
      description: 'It leaves every phone and its schedules are suspended. Its records are kept.',
      confirmLabel: 'Retire',
    },
    restore: {
      title: 'Restore this JSA?',
      description: 'It goes back to how it was before it was retired, schedules included.',
      confirmLabel: 'Restore',
      variant: 'primary',
    },
  };
}

function ActionDialog({ action, onClose }) {
  const { jsa, store } = useEditor();
  // Fixed when the dialog opens, or the version number would change as it closes.
  const [wording] = useState(() => describeActions(jsa, store.getState().draft)[action]);
  const change = useChange(async () => {
    await store.saveDraft();
    await callApi('POST', `/jsas/${jsa.id}/${action}`, { draftRevision: store.getState().draftRevision });
  });
  return <ConfirmDialog {...wording} onConfirm={change.mutateAsync} onClose={onClose} />;
}

function CopyDialog({ onClose }) {
  const { jsa, store, sites } = useEditor();
  const navigate = useNavigate();
  async function copyJsa(values) {
    await store.saveDraft();
    return callApi('POST', `/jsas/${jsa.id}/copy`, values);
  }
  return (
    <FormDialog
      title="Copy to a site"
      description="The copy starts as a draft, without assets or control owners."
      submitLabel="Copy"
      schema={jsaCopySchema}
      defaultValues={{ siteId: '' }}
      onSave={copyJsa}
      onSaved={(copy) => navigate(`/jsas/${copy.id}`)}
      onClose={onClose}
    >
      <SiteField sites={sites} />
    </FormDialog>
  );
}

export function EditorActions() {
  const { jsa, store, reloadJsa } = useEditor();
  const hasChanges = useDraftState((state) => state.hasDraft || !state.isSaved);
  const [action, setAction] = useState(null);

  function requestPublish() {
    if (flushSync(store.requestPublish)) setAction('publish');
    else focusProblem(store.getState().problems[0]);
  }

  function closeDialog() {
    setAction(null);
    // If the action was refused because of someone else's edits, this shows them.
    reloadJsa();
  }

  const menuItems = [
    { label: 'Copy to a site', icon: Copy, onSelect: () => setAction('copy') },
    hasChanges &&
      jsa.version > 0 && { label: 'Discard changes', icon: Undo2, onSelect: () => setAction('discard') },
    jsa.status === 'retired'
      ? { label: 'Restore', icon: ArchiveRestore, onSelect: () => setAction('restore') }
      : { label: 'Retire', icon: Archive, isDangerous: true, onSelect: () => setAction('retire') },
  ];
  const OpenDialog = action === 'copy' ? CopyDialog : ActionDialog;
  return (
    <>
      <SaveStatus />
      <Button variant="primary" icon={Send} disabled={!hasChanges} onClick={requestPublish}>
        Publish
      </Button>
      <ActionsMenu name="this JSA" items={menuItems} className="size-10 border bg-white" />
      {action && <OpenDialog action={action} onClose={closeDialog} />}
    </>
  );
}
