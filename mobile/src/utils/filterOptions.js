import { RESULT_LABELS } from '@midrail/rules';

export function buildSiteOptions(sites) {
  return [
    { value: null, label: 'All sites' },
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];
}

export const RESULT_OPTIONS = [
  { value: null, label: 'Any result' },
  ...Object.entries(RESULT_LABELS).map(([value, label]) => ({ value, label })),
];
