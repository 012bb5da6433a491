import { hasPeriodStarted } from '@midrail/rules';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { formatMoment } from '../../utils/formatDate.js';
import { Dialog } from '../common/index.js';
import { useStartCheck } from '../draft/useStartCheck.jsx';

function describeEarlyStart([occurrence]) {
  const reason = occurrence
    ? `The next period starts at ${formatMoment(occurrence.periodStartsAt)}.`
    : 'This phone needs to sync to learn the next due date.';
  return `${reason} A check made now is recorded, but counts as unscheduled.`;
}

/** Starts the check for a schedule's next occurrence with `run(schedule)`. Render the returned `dialog`. */
export function useStartScheduledCheck() {
  const { clock } = useServices();
  const start = useStartCheck();
  const [earlySchedule, setEarlySchedule] = useState(null);

  function run(schedule) {
    const { id: scheduleId, jsaId, controlId, occurrences } = schedule;
    const [occurrence] = occurrences;
    if (occurrence && hasPeriodStarted(occurrence, clock.now())) {
      start.run({ jsaId, scheduleId, scheduleDueAt: occurrence.dueAt, scheduledControlId: controlId });
    } else {
      setEarlySchedule(schedule);
    }
  }

  // The two dialogs never show together: iOS can drop a modal that opens while another closes.
  const earlyDialog = earlySchedule && (
    <Dialog
      icon="calendar"
      tone="warning"
      title="Not due yet"
      message={describeEarlyStart(earlySchedule.occurrences)}
      actions={[
        { label: 'Start anyway', onPress: () => start.startNewDraft({ jsaId: earlySchedule.jsaId }) },
      ]}
      onClose={() => setEarlySchedule(null)}
    />
  );

  return { run, errorMessage: start.errorMessage, dialog: earlyDialog ?? start.dialog };
}
