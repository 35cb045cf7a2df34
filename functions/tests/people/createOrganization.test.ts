import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { readRecord, readRecords } from '../support/database';
import { projectId } from '../support/environment';
import { addOrganization, createEmail } from '../support/people';
import { signIn } from '../support/signIn';

const COMMAND_PATH = path.join(__dirname, '../../commands/createOrganization.ts');

function runCommand(overrides) {
  const options = {
    project: projectId,
    name: 'Contoso',
    currency: ' chf',
    'admin-name': 'Ada Lind',
    'admin-email': createEmail(),
    ...overrides,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return spawnSync(process.execPath, ['--import=tsx', COMMAND_PATH, ...flags], {
    encoding: 'utf8',
  });
}

test('the command creates an organization whose administrator can sign in', async () => {
  const email = createEmail();
  expect(runCommand({ 'admin-email': email.toUpperCase() }).status).toBe(0);

  const { user } = await signIn(email);
  const categories = await readRecords('categories', 'org_id', user.org_id);
  expect(user).toMatchObject({ role: 'admin', default_currency: 'CHF' });
  expect(await readRecord('organizations', user.org_id)).toMatchObject({
    name: 'Contoso',
    format_version: 1,
  });
  expect(categories.map(({ name }) => name).sort()).toEqual([
    'Lodging',
    'Meals',
    'Other',
    'Transport',
  ]);
});

test.each([
  [{ project: '' }, 'Missing option --project.'],
  [{ currency: 'Euro' }, 'The currency "Euro" is not an ISO 4217 code.'],
  [{ 'admin-email': 'ada' }, 'Invalid email:'],
])('the command fails for %j and names the cause', (overrides, message) => {
  expect(runCommand(overrides)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});

test('the command creates nothing for an address that is taken', async () => {
  const { admin } = await addOrganization();
  const { stderr } = runCommand({ name: 'Duplicate', 'admin-email': admin.email });
  expect(stderr).toContain('An account already has that --admin-email.');
  expect(await readRecords('organizations', 'name', 'Duplicate')).toEqual([]);
});
