import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatMoment } from '../../utils/formatDate.js';
import { Dialog } from '../common/index.js';

/** Starts a check with `run(subject)`, first offering to resume a matching draft. Render the returned `dialog`. */
export function useStartCheck() {
  const { drafts } = useServices();
  const navigation = useNavigation();
  const [offer, setOffer] = useState(null);

  const openDraft = (checkId) => navigation.navigate('CheckRunner', { checkId });
  const startNewDraft = async (subject) => openDraft(await drafts.startDraft(subject));

  const action = useAction(async (subject) => {
    const draft = await drafts.findResumableDraft(subject);
    if (draft) setOffer({ draft, subject });
    else await startNewDraft(subject);
  });

  const dialog = offer && (
    <Dialog
      icon="edit-3"
      tone="success"
      title="Resume your draft?"
      message={`You started this check at ${formatMoment(offer.draft.startedAt)} and answered ${offer.draft.answeredCount} of ${offer.draft.questionCount}.`}
      actions={[
        { label: 'Resume draft', onPress: () => openDraft(offer.draft.id) },
        { label: 'Start a new check', variant: 'secondary', onPress: () => startNewDraft(offer.subject) },
      ]}
      onClose={() => setOffer(null)}
    />
  );

  return { ...action, startNewDraft, dialog };
}
