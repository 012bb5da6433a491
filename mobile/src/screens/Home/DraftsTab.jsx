import { describeRecordSubject } from '@midrail/rules';
import { useState } from 'react';
import { Dialog } from '../../components/common/index.js';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { DraftRow } from './DraftRow.jsx';
import { HomeTab } from './HomeTab.jsx';

const EMPTY_STATE = {
  icon: 'edit-3',
  title: 'No drafts',
  message: 'A check that you start is saved here until you submit it.',
};

export function DraftsTab() {
  const { drafts } = useServices();
  const query = useQuery(drafts.listDrafts);
  const [draftToDelete, setDraftToDelete] = useState(null);

  return (
    <>
      <HomeTab
        title="Drafts"
        query={query}
        renderItem={(draft) => <DraftRow draft={draft} onDelete={() => setDraftToDelete(draft)} />}
        emptyState={EMPTY_STATE}
      />
      {draftToDelete && (
        <Dialog
          icon="trash-2"
          title="Delete this draft?"
          message={`Your answers to ${describeRecordSubject(draftToDelete)} will be deleted. Any stop and its evidence stay on record.`}
          actions={[
            { label: 'Delete draft', variant: 'danger', onPress: () => drafts.deleteDraft(draftToDelete.id) },
          ]}
          onClose={() => setDraftToDelete(null)}
        />
      )}
    </>
  );
}
