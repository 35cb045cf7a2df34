import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { FailureError } from '../src/FailureError';
import { createOrganization } from '../src/people/createOrganization';

const OPTIONS = {
  project: { type: 'string', default: process.env.GCLOUD_PROJECT ?? '' },
  name: { type: 'string' },
  currency: { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
  'admin-department': { type: 'string', default: 'Administration' },
} as const;

const USAGE = `Usage: npm run create-organization -w functions -- --project <id> --name <organization>
  --currency <ISO 4217 code> --admin-name <name> --admin-email <address> [--admin-department <name>]`;

async function runCommand(): Promise<void> {
  const { values } = parseArgs({ options: OPTIONS });
  const requireOption = (name: keyof typeof OPTIONS): string => {
    const value = values[name];
    if (!value) throw new Error(`Missing option --${name}.\n${USAGE}`);
    return value;
  };

  const firestore = getFirestore(initializeApp({ projectId: requireOption('project') }));
  const { organization, admin } = await createOrganization(
    { firestore, getNow: Date.now },
    {
      name: requireOption('name'),
      defaultCurrency: requireOption('currency'),
      admin: {
        full_name: requireOption('admin-name'),
        email: requireOption('admin-email'),
        department: requireOption('admin-department'),
      },
    },
  );
  console.log(`Created ${organization.name} (${organization.id}). ${admin.email} can sign in.`);
}

function describeError(error: Error): string {
  const failure = error instanceof FailureError ? error.failure : undefined;
  if (failure?.reason === 'email_taken') return 'An account already has that --admin-email.';
  if (failure?.reason === 'invalid_input') {
    return Object.entries(failure.fieldErrors)
      .map(([field, message]) => `Invalid ${field}: ${message}`)
      .join('\n');
  }
  return error.message;
}

runCommand().catch((error: Error) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
