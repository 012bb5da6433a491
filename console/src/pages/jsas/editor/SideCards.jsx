import { formatPin, joinDetails } from '@midrail/rules';
import { jsaAssetsSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { useState } from 'react';
import { CheckboxListField } from '../../../components/form/CheckboxListField.jsx';
import { FormDialog } from '../../../components/form/FormDialog.jsx';
import { TitleCell } from '../../../components/table/Table.jsx';
import { Button } from '../../../components/ui/Button.jsx';
import { Card } from '../../../components/ui/Card.jsx';
import { callApi } from '../../../lib/api.js';
import { formatDate } from '../../../lib/formatTime.js';
import { listOptions } from '../../../lib/options.js';
import { JsaStatusBadge } from '../JsaStatusBadge.jsx';
import { useDraftState, useEditor } from './editorContext.js';

function LinkList({ note, links }) {
  return (
    <>
      <p className="-mt-2 px-5 pb-4 text-secondary">{note}</p>
      <ul className="max-h-52 overflow-y-auto rounded-b-2xl">
        {links.map((link) => (
          <li key={link.to} className="relative border-t px-5 py-2.5 hover:bg-field">
            <TitleCell {...link} />
          </li>
        ))}
      </ul>
    </>
  );
}

function describeAvailability({ status, version }, hasDraft) {
  if (status === 'retired') return 'Crews cannot see this JSA.';
  if (status === 'draft') return 'Crews see nothing until you publish.';
  return hasDraft
    ? `Crews see version ${version} until you publish your changes.`
    : `Crews see version ${version}. Editing starts the next one.`;
}

export function VersionsCard() {
  const { jsa } = useEditor();
  const hasDraft = useDraftState((state) => state.hasDraft);
  const links = jsa.versions.map(({ version, publishedAt, publishedByName }) => ({
    to: `versions/${version}`,
    title: `Version ${version}`,
    detail: joinDetails(formatDate(publishedAt), publishedByName),
  }));
  return (
    <Card
      title="Versions"
      action={
        <div className="p-1">
          <JsaStatusBadge status={jsa.status} />
        </div>
      }
    >
      <LinkList note={describeAvailability(jsa, hasDraft)} links={links} />
    </Card>
  );
}

export function AssetsCard() {
  const { jsa, assets } = useEditor();
  const [isEditing, setIsEditing] = useState(false);
  const siteAssets = assets.filter((asset) => asset.siteId === jsa.siteId && !asset.archived);
  const links = siteAssets
    .filter(({ id }) => jsa.assetIds.includes(id))
    .map(({ name, pin }) => ({ to: `/assets?search=${pin}`, title: name, detail: `PIN ${formatPin(pin)}` }));
  return (
    <Card
      title="Assets"
      action={
        <Button variant="quiet" onClick={() => setIsEditing(true)}>
          Link assets
        </Button>
      }
    >
      <LinkList
        note={
          links.length > 0
            ? 'Scanning one offers this JSA.'
            : 'None linked. Crews can still search for this JSA.'
        }
        links={links}
      />
      {isEditing && (
        <FormDialog
          title="Link assets"
          description="This takes effect without a new version."
          schema={jsaAssetsSchema}
          defaultValues={{ assetIds: jsa.assetIds }}
          onSave={(values) => callApi('PUT', `/jsas/${jsa.id}/assets`, values)}
          onClose={() => setIsEditing(false)}
        >
          <CheckboxListField
            name="assetIds"
            label={`Assets at ${jsa.siteName}`}
            options={listOptions(siteAssets)}
            emptyMessage="This site has no assets yet."
          />
        </FormDialog>
      )}
    </Card>
  );
}
