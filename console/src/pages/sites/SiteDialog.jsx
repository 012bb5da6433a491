import { siteSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { FormDialog } from '../../components/form/FormDialog.jsx';
import { SelectField, TextField } from '../../components/form/FormFields.jsx';
import { saveItem } from '../../lib/api.js';
import { formatTimeZone } from '../../lib/formatTime.js';

export function SiteDialog({ site, onClose }) {
  const { name = '', timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = site;
  // Browsers list only one of a zone's names, which may not be the stored one.
  const timeZones = [...new Set([timeZone, 'UTC', ...Intl.supportedValuesOf('timeZone')])].sort();
  return (
    <FormDialog
      title={site.id ? 'Edit site' : 'Add site'}
      schema={siteSchema}
      defaultValues={{ name, timeZone }}
      onSave={(values) => saveItem('/sites', site, values)}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <SelectField
        name="timeZone"
        label="Time zone"
        hint="Due dates, reminders and the times on records follow it."
        options={timeZones.map((zone) => [zone, formatTimeZone(zone)])}
      />
    </FormDialog>
  );
}
