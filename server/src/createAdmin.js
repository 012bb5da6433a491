import { createInterface } from 'node:readline/promises';
import { parseArgs } from 'node:util';
import { organisationSchema } from '@midrail/rules/src/schemas/catalogue.js';
import { PASSWORD_LINK_DAYS } from '@midrail/rules/src/schemas/passwordLinks.js';
import { createLogger } from './logger.js';
import { findOrganisationByName } from './queries/organisations.js';
import { findUserByEmail } from './queries/users.js';
import { openContext } from './server.js';
import { createOrganisation, getCommandActor } from './services/organisations.js';
import { createPasswordLink } from './services/passwordLinks.js';
import { parseSettings, readEnvironment } from './settings.js';
import { runCommand, StartupError } from './startupError.js';

const USAGE = 'Usage: npm run create-admin -- --email EMAIL --name "FULL NAME" --organisation "NAME"';
const PROMPTS = {
  email: "Administrator's email",
  name: "Administrator's name",
  organisation: 'Organisation',
};

function parseOptions() {
  const options = Object.fromEntries(Object.keys(PROMPTS).map((name) => [name, { type: 'string' }]));
  try {
    return parseArgs({ options }).values;
  } catch (error) {
    throw new StartupError(`${error.message}\n${USAGE}`);
  }
}

async function promptForOption(name) {
  if (!process.stdin.isTTY) throw new StartupError(`--${name} is required.\n${USAGE}`);
  const terminal = createInterface({ input: process.stdin, output: process.stdout });
  try {
    return await terminal.question(`${PROMPTS[name]}: `);
  } finally {
    terminal.close();
  }
}

async function readOption(options, name) {
  const { data, error } = organisationSchema.shape[name].safeParse(
    options[name] ?? (await promptForOption(name)),
  );
  if (error) throw new StartupError(`--${name} is invalid. ${error.issues[0].message}`);
  return data;
}

/** An existing administrator is returned as they are, which is how a lost password is recovered. */
async function findOrCreateAdministrator(context, options) {
  const email = await readOption(options, 'email');
  const existingUser = await findUserByEmail(context.pool, email);
  if (existingUser?.isAdmin && existingUser.active) return existingUser;
  if (existingUser) throw new StartupError(`${email} belongs to a user who is not an active administrator.`);

  const displayName = await readOption(options, 'name');
  const name = await readOption(options, 'organisation');
  if (await findOrganisationByName(context.pool, name)) {
    throw new StartupError(
      `${name} already exists. Add further administrators in its console, under People.`,
    );
  }
  const administrator = await createOrganisation(context, { name, administrator: { displayName, email } });
  console.log(`Created ${name}, with ${displayName} as its administrator.`);
  return administrator;
}

await runCommand(async () => {
  const options = parseOptions();
  const context = await openContext({
    settings: parseSettings(readEnvironment()),
    logger: createLogger('warn'),
  });
  try {
    const administrator = await findOrCreateAdministrator(context, options);
    const url = await createPasswordLink(context, getCommandActor(administrator.orgId), administrator);
    console.log(`With the server running, open this link to set the password of ${administrator.email}.`);
    console.log(`It works once, for ${PASSWORD_LINK_DAYS} days.\n\n${url}`);
  } finally {
    await context.pool.end();
  }
});
