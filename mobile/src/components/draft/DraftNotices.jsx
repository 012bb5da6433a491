import { isDraftStale } from '@midrail/rules';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useQuery } from '../../hooks/useQuery.js';
import { resetToHome } from '../../navigation/resetToHome.js';
import { formatMoment } from '../../utils/formatDate.js';
import { Dialog, Notice } from '../common/index.js';
import { SaveFailureNotice } from './SaveFailureNotice.jsx';

export const JSA_UPDATED_MESSAGE = 'This JSA has been updated';

/** What a worker must know about an open draft: a failed save, a newer JSA version, or old answers. */
export const DraftNotices = memo(function DraftNotices({ checkId, jsaId, jsaVersion, firstAnsweredAt }) {
  const { catalogue, drafts, clock } = useServices();
  const navigation = useNavigation();
  const { data: listing } = useQuery(catalogue.getJsaListing, jsaId);
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const isOutdated = listing?.version > jsaVersion;
  const restartAction = listing && {
    label: 'Restart',
    icon: 'rotate-ccw',
    onPress: () => setIsConfirmingRestart(true),
  };

  async function restartDraft() {
    const newCheckId = await drafts.restartDraft(checkId);
    resetToHome(navigation, {
      tab: 'Drafts',
      route: { name: 'CheckRunner', params: { checkId: newCheckId } },
    });
  }

  return (
    <>
      <SaveFailureNotice />
      {listing === null && (
        <Notice title="This JSA has been withdrawn" message="You can still finish and submit this check." />
      )}
      {isOutdated && (
        <Notice
          icon="refresh-cw"
          title={JSA_UPDATED_MESSAGE}
          message={`Restart on version ${listing.version}, or finish on version ${jsaVersion}.`}
          action={restartAction}
        />
      )}
      {isDraftStale({ firstAnsweredAt }, clock.now()) && (
        <Notice
          icon="clock"
          title="This draft is over 12 hours old"
          message={`You first answered at ${formatMoment(firstAnsweredAt)}. Conditions may have changed.`}
          action={!isOutdated && restartAction}
        />
      )}
      {isConfirmingRestart && (
        <Dialog
          icon="rotate-ccw"
          tone="warning"
          title="Restart this check?"
          message="Your answers will be cleared. Any stop and its evidence stay on record."
          actions={[{ label: 'Restart check', onPress: restartDraft }]}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
});
