export function buildSiteOptions(sites) {
  return [
    { value: null, label: 'All sites' },
    ...sites.map((site) => ({ value: site.id, label: site.name })),
  ];
}
