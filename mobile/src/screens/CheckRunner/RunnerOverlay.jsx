import { Dialog, ListSheet } from '../../components/common/index.js';
import { JsaStep } from '../../components/jsa/JsaSteps.jsx';
import { useServices } from '../../context/ServicesContext.js';
import { QuestionListSheet } from './QuestionListSheet.jsx';

/** Renders the overlay called `name`: 'questions', 'steps' or 'stopConfirmation'. */
export function RunnerOverlay({ name, draft, onOpenSummary, onClose }) {
  const { runner } = useServices();
  if (name === 'questions')
    return <QuestionListSheet draft={draft} onOpenSummary={onOpenSummary} onClose={onClose} />;
  if (name === 'steps') {
    return (
      <ListSheet
        title={draft.jsa.title}
        data={draft.jsa.steps}
        renderItem={({ item }) => <JsaStep step={item} />}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      icon="alert-octagon"
      title="Stop work?"
      message="Use this for any hazard, even one that no question covers. Your supervisor will be alerted."
      actions={[
        { label: 'Stop work now', variant: 'danger', onPress: () => runner.raiseStop(draft.check.id, null) },
      ]}
      onClose={onClose}
    />
  );
}
