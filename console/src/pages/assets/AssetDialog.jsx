import { ASSET_TYPE_LABELS } from '@midrail/rules';
import { newAssetSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { useWatch } from 'react-hook-form';
import { CheckboxListField } from '../../components/form/CheckboxListField.jsx';
import { FieldRow } from '../../components/form/Form.jsx';
import { FormDialog } from '../../components/form/FormDialog.jsx';
import { SelectField, TextField } from '../../components/form/FormFields.jsx';
import { getDefaultSiteId, SiteField } from '../../components/form/SiteField.jsx';
import { Notice } from '../../components/ui/Notice.jsx';
import { saveItem } from '../../lib/api.js';
import { listOptions } from '../../lib/options.js';

const NEW_ASSET = { name: '', type: 'equipment', pin: '', qrValue: '', jsaIds: [] };

function LinkedJsasField({ jsas }) {
  const siteId = useWatch({ name: 'siteId' });
  const options = listOptions(
    jsas.filter((jsa) => jsa.siteId === siteId && jsa.status !== 'retired'),
    'title',
  );
  const emptyMessage = siteId
    ? 'This site has no JSAs yet. You can link them later.'
    : 'Choose a site first.';
  return (
    <CheckboxListField
      key={siteId}
      name="jsaIds"
      label="JSAs that open when it is scanned"
      options={options}
      emptyMessage={emptyMessage}
    />
  );
}

function CodeChangeNotice({ asset }) {
  const [pin, qrValue] = useWatch({ name: ['pin', 'qrValue'] });
  if (!asset.id || (pin === asset.pin && qrValue === asset.qrValue)) return null;
  return <Notice tone="warning">The old code will stop working. Print a new label after you save.</Notice>;
}

export function AssetDialog({ asset, sites, jsas, onClose }) {
  function saveAsset(values) {
    // JSAs that were ticked before the site was changed are no longer shown.
    const jsaIds = values.jsaIds.filter((id) =>
      jsas.some((jsa) => jsa.id === id && jsa.siteId === values.siteId),
    );
    return saveItem('/assets', asset, { ...values, jsaIds });
  }

  return (
    <FormDialog
      title={asset.id ? 'Edit asset' : 'Add asset'}
      schema={newAssetSchema}
      defaultValues={{ ...NEW_ASSET, siteId: getDefaultSiteId(sites), ...asset }}
      onSave={saveAsset}
      onClose={onClose}
    >
      <TextField name="name" label="Name" />
      <FieldRow>
        <SiteField sites={sites} />
        <SelectField name="type" label="Type" options={Object.entries(ASSET_TYPE_LABELS)} />
      </FieldRow>
      <FieldRow>
        <TextField
          name="pin"
          label="PIN"
          inputMode="numeric"
          placeholder="Generated for you"
          hint="Or enter its existing 6 digits."
        />
        <TextField
          name="qrValue"
          label="QR value"
          placeholder="Generated for you"
          hint="Or the text in its existing code."
        />
      </FieldRow>
      <CodeChangeNotice asset={asset} />
      <LinkedJsasField jsas={jsas} />
    </FormDialog>
  );
}
