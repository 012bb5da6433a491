// An option is a `[value, label]` pair, so Object.entries turns a table of labels into options.

export function listOptions(items, labelKey = 'name') {
  return items.map((item) => [item.id, item[labelKey]]);
}

export function listOwnerOptions(users, siteId) {
  return listOptions(
    users.filter((user) => user.active && user.siteIds.includes(siteId)),
    'displayName',
  );
}
