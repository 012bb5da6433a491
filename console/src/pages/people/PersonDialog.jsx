import { EMPLOYMENT_LABELS, ROLE_LABELS } from '@midrail/rules';
import { newUserSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { CheckboxListField } from '../../components/form/CheckboxListField.jsx';
import { FieldRow } from '../../components/form/Form.jsx';
import { FormDialog } from '../../components/form/FormDialog.jsx';
import { CheckboxField, SelectField, TextField } from '../../components/form/FormFields.jsx';
import { getDefaultSiteId } from '../../components/form/SiteField.jsx';
import { saveItem } from '../../lib/api.js';
import { listOptions } from '../../lib/options.js';

const NEW_PERSON = { displayName: '', email: '', role: 'worker', employment: 'staff', isAdmin: false };

export function PersonDialog({ person, sites, ...dialogProps }) {
  return (
    <FormDialog
      title={person.id ? 'Edit person' : 'Add person'}
      schema={newUserSchema}
      defaultValues={{ ...NEW_PERSON, siteIds: [getDefaultSiteId(sites)].filter(Boolean), ...person }}
      onSave={(values) => saveItem('/users', person, values)}
      {...dialogProps}
    >
      <TextField name="displayName" label="Name" />
      <TextField name="email" label="Email" type="email" />
      <FieldRow>
        <SelectField
          name="role"
          label="Role"
          options={Object.entries(ROLE_LABELS)}
          hint="Supervisors are told of stops."
        />
        <SelectField name="employment" label="Employment" options={Object.entries(EMPLOYMENT_LABELS)} />
      </FieldRow>
      <CheckboxListField
        name="siteIds"
        label="Sites"
        options={listOptions(sites)}
        emptyMessage="No sites yet."
      />
      <CheckboxField name="isAdmin" label="Administrator: can use this console, for every site" />
    </FormDialog>
  );
}
