import { listOptions } from '../../lib/options.js';
import { SelectField } from './FormFields.jsx';

/** With several sites none is preselected, so that nothing lands at the wrong one by default. */
export function getDefaultSiteId(sites) {
  return sites.length === 1 ? sites[0].id : '';
}

export function SiteField({ sites }) {
  const hint = sites.length === 0 ? 'Add a site first, under Sites.' : undefined;
  return (
    <SelectField
      name="siteId"
      label="Site"
      placeholder="Choose a site"
      options={listOptions(sites)}
      hint={hint}
    />
  );
}
