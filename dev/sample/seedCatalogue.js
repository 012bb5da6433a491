import { listControls } from '@midrail/rules';
import { BRIEFING_QUESTION_TEXT } from '@midrail/rules/src/jsaDefaults.js';
import { findUser } from '@midrail/server/src/queries/users.js';
import { createAsset } from '@midrail/server/src/services/assets.js';
import { setControlOwner } from '@midrail/server/src/services/jsas.js';
import { createOrganisation } from '@midrail/server/src/services/organisations.js';
import { hashPassword } from '@midrail/server/src/services/passwordHashes.js';
import { createSite } from '@midrail/server/src/services/sites.js';
import { createUser, setUserSites } from '@midrail/server/src/services/users.js';
import { ACCOUNTS } from './accounts.js';
import { buildChoice } from './jsaBuilder.js';
import { ASSETS, JSAS, ORGANISATION_NAME, PEOPLE, SITES } from './organisation.js';
import { publishOutline } from './publishOutline.js';

const BRIEFING_QUESTION = buildChoice(BRIEFING_QUESTION_TEXT, {
  stopsWork: true,
});

/** Maps the values of `source` with an async `create(value, key)`, one at a time. */
export async function createEach(source, create) {
  const results = {};
  for (const [key, value] of Object.entries(source)) results[key] = await create(value, key);
  return results;
}

async function buildUserFields(key) {
  const { password, ...account } = ACCOUNTS[key] ?? {
    email: `${key}@midrail.test`,
    role: 'worker',
    employment: 'staff',
  };
  return {
    ...account,
    displayName: PEOPLE[key].displayName,
    passwordHash: password && (await hashPassword(password)),
  };
}

/** Creates the sample's sites, people, assets and JSAs. Returns them keyed as in organisation.js. */
export async function seedCatalogue(context, timeZone) {
  const admin = await createOrganisation(context, {
    name: ORGANISATION_NAME,
    administrator: await buildUserFields('admin'),
  });
  const sites = await createEach(SITES, (name) => createSite(context, admin, { name, timeZone }));

  const users = await createEach(PEOPLE, async (person, key) => {
    const siteIds = person.sites.map((site) => sites[site].id);
    if (key !== 'admin') return createUser(context, admin, { ...(await buildUserFields(key)), siteIds });
    await setUserSites(context, admin, admin.id, siteIds);
    return findUser(context.pool, admin.id);
  });

  const assets = await createEach(ASSETS, ({ site, name, type, pin }) =>
    createAsset(context, admin, { siteId: sites[site].id, name, type, pin, qrValue: `REDGUM-${pin}` }),
  );

  const jsas = await createEach(JSAS, async ({ site, outline }, key) => {
    const assetIds = ASSETS.flatMap((asset, index) => (asset.jsas.includes(key) ? [assets[index].id] : []));
    const jsa = await publishOutline(context, admin, {
      siteId: sites[site].id,
      outline: { ...outline, openingQuestions: [BRIEFING_QUESTION] },
      assetIds,
    });
    for (const { control } of listControls(jsa).filter((entry) => entry.control.critical)) {
      await setControlOwner(context, admin, jsa.id, { controlId: control.id, ownerUserId: users.owner.id });
    }
    return { ...jsa, assetIds };
  });

  return { sites, users, jsas };
}
