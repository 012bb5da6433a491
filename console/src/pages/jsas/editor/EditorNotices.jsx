import { formatCount } from '@midrail/rules';
import { CircleAlert, CloudCheck, LoaderCircle } from 'lucide-react';
import { Button } from '../../../components/ui/Button.jsx';
import { Card } from '../../../components/ui/Card.jsx';
import { Notice } from '../../../components/ui/Notice.jsx';
import { useChange } from '../../../hooks/useApi.js';
import { mergeClasses } from '../../../lib/mergeClasses.js';
import { useDraftState, useEditor } from './editorContext.js';

const SAVE_STATUSES = {
  saved: { label: 'Saved', Icon: CloudCheck },
  saving: { label: 'Saving', Icon: LoaderCircle },
  failed: { label: 'Not saved', Icon: CircleAlert, className: 'font-semibold text-danger' },
};

function selectSaveStatus({ isSaved, canSave, saveError }) {
  if (isSaved) return 'saved';
  return canSave && !saveError ? 'saving' : 'failed';
}

export function SaveStatus() {
  const { label, Icon, className } = SAVE_STATUSES[useDraftState(selectSaveStatus)];
  return (
    <p role="status" className={mergeClasses('mr-2 flex items-center gap-1.5 text-secondary', className)}>
      <Icon size={16} />
      {label}
    </p>
  );
}

export function SaveErrorNotice() {
  const { store } = useEditor();
  const saveError = useDraftState((state) => state.saveError);
  const resolution = useChange(store.resolveConflict);
  const retry = useChange(store.saveDraft);
  if (!saveError) return null;

  const action =
    saveError.status === 409 ? (
      <>
        <Button onClick={() => resolution.mutate({ keepsOwnChanges: false })}>
          Drop mine and load theirs
        </Button>
        <Button onClick={() => resolution.mutate({ keepsOwnChanges: true })}>Replace theirs with mine</Button>
      </>
    ) : (
      <Button isBusy={retry.isPending} onClick={() => retry.mutate()}>
        Retry
      </Button>
    );
  return (
    <Notice tone="danger" title="Your latest changes are not saved." action={action}>
      {saveError.message} {resolution.error?.message}
    </Notice>
  );
}

export function focusProblem({ fieldId }) {
  const element = document.getElementById(fieldId);
  element.scrollIntoView({ block: 'center' });
  element.focus();
}

export function ProblemsCard() {
  const problems = useDraftState((state) => state.problems);
  if (problems.length === 0) return null;
  return (
    <Card
      title="Not ready to publish"
      subtitle={`${formatCount(problems.length, 'thing')} to fix`}
      className="border-danger"
    >
      <ul className="max-h-64 overflow-y-auto rounded-b-2xl">
        {problems.map((problem) => (
          <li key={problem.fieldId + problem.message} className="border-t">
            <button
              type="button"
              onClick={() => focusProblem(problem)}
              className="w-full px-5 py-2.5 text-left text-danger hover:bg-danger-tint focus-visible:-outline-offset-2"
            >
              <span className="block text-xs font-semibold">{problem.location}</span> {problem.message}
            </button>
          </li>
        ))}
      </ul>
    </Card>
  );
}
