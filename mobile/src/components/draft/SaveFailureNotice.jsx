import { useServices } from '../../context/ServicesContext.js';
import { useStore } from '../../hooks/useStore.js';
import { SAVE_FAILED_MESSAGE } from '../../services/userError.js';
import { ErrorNotice } from '../common/index.js';

export function SaveFailureNotice({ title = 'Your last change is not saved' }) {
  const { checkStore } = useServices();
  const hasFailed = useStore(checkStore, (state) => state.saveStatus === 'failed');
  return (
    hasFailed && <ErrorNotice title={title} message={SAVE_FAILED_MESSAGE} onRetry={checkStore.saveChanges} />
  );
}
