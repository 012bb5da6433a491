import { joinDetails, listControls, RECURRENCE_LABELS } from '@midrail/rules';
import { createScheduleSchema, scheduleOwnerSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../components/form/Form.jsx';
import { FormDialog } from '../../components/form/FormDialog.jsx';
import { SelectField, TextField } from '../../components/form/FormFields.jsx';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.jsx';
import { ErrorNotice } from '../../components/ui/Notice.jsx';
import { useApiQuery, useChange } from '../../hooks/useApi.js';
import { callApi, saveItem } from '../../lib/api.js';
import { listOwnerOptions } from '../../lib/options.js';

const scheduleSchema = createScheduleSchema(Date);
const NEW_SCHEDULE = { jsaId: '', controlId: '', ownerUserId: '', recurrence: 'weekly', firstDueDate: '' };

function OwnerField({ users, siteId }) {
  return (
    <SelectField
      name="ownerUserId"
      label="Owner"
      placeholder="Choose a person"
      hint="Someone at the JSA's site. The check appears under Due on their phone."
      options={listOwnerOptions(users, siteId)}
    />
  );
}

function ControlAndOwnerFields({ jsas, users }) {
  const jsaId = useWatch({ name: 'jsaId' });
  const jsa = jsas.find(({ id }) => id === jsaId);
  const { data: version, error } = useApiQuery(`/jsas/${jsaId}/versions/${jsa?.version}`, {
    enabled: Boolean(jsa),
  });
  // No check could verify a control that has no question.
  const options = (version ? listControls(version) : [])
    .filter(({ control }) => version.questions.some((question) => question.controlId === control.id))
    .map(({ control }) => [control.id, joinDetails(control.description, control.critical && 'Critical')]);
  return (
    <>
      <ErrorNotice error={error} />
      <SelectField
        name="controlId"
        label="Control"
        placeholder="Choose a control"
        hint="Controls that have a question are listed."
        options={options}
      />
      <OwnerField users={users} siteId={jsa?.siteId} />
    </>
  );
}

export function NewScheduleDialog({ jsas, users, onClose }) {
  const jsaOptions = jsas
    .filter((jsa) => jsa.status === 'published')
    .map((jsa) => [jsa.id, joinDetails(jsa.title, jsa.siteName)]);
  return (
    <FormDialog
      title="Add schedule"
      schema={scheduleSchema}
      defaultValues={NEW_SCHEDULE}
      onSave={(values) => callApi('POST', '/schedules', values)}
      onClose={onClose}
    >
      <SelectField name="jsaId" label="JSA" placeholder="Choose a published JSA" options={jsaOptions} />
      <ControlAndOwnerFields jsas={jsas} users={users} />
      <FieldRow>
        <SelectField name="recurrence" label="Repeats" options={Object.entries(RECURRENCE_LABELS)} />
        <TextField name="firstDueDate" label="First due" type="date" />
      </FieldRow>
    </FormDialog>
  );
}

export function ReassignDialog({ schedule, users, onClose }) {
  return (
    <FormDialog
      title="Change owner"
      description={schedule.controlDescription}
      schema={scheduleOwnerSchema}
      defaultValues={{ ownerUserId: '' }}
      onSave={(values) => saveItem('/schedules', schedule, values)}
      onClose={onClose}
    >
      <OwnerField users={users} siteId={schedule.siteId} />
    </FormDialog>
  );
}

export function EndScheduleDialog({ schedule, onClose }) {
  const change = useChange(() => callApi('POST', `/schedules/${schedule.id}/end`));
  const description = `${schedule.ownerName} will no longer be asked to verify “${schedule.controlDescription}”. Its checks are kept.`;
  return (
    <ConfirmDialog
      title="End this schedule?"
      description={description}
      confirmLabel="End schedule"
      onConfirm={change.mutateAsync}
      onClose={onClose}
    />
  );
}
