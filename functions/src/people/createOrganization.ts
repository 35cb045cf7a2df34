import { randomUUID } from 'node:crypto';
import { isCurrencyCode } from '@waystamp/domain/currencies';
import { FIRESTORE_FORMAT_VERSION, type Category, type User } from '@waystamp/domain/records';
import { userFieldsSchema, type UserFields } from '@waystamp/domain/schemas';
import { MAX_LENGTH } from '@waystamp/domain/limits';
import { normalizeLine } from '@waystamp/domain/text';
import { getReference, runTransaction } from '../database/documents';
import type { Organization } from '../database/serverRecords';
import type { Dependencies } from '../dependencies';
import { parseInput } from '../parseInput';
import { buildNewUser, saveUser } from './saveUser';

export interface OrganizationInput {
  name: string;
  /** An ISO 4217 code. New users start with it. */
  defaultCurrency: string;
  admin: Pick<UserFields, 'full_name' | 'email' | 'department'>;
}

export interface CreatedOrganization {
  organization: Organization;
  admin: User;
  categories: Category[];
}

const STARTER_CATEGORY_NAMES = ['Meals', 'Lodging', 'Transport', 'Other'];

function buildOrganization(input: OrganizationInput, now: number): Organization {
  const name = normalizeLine(input.name);
  if (name === '' || name.length > MAX_LENGTH.name) {
    throw new Error(`The organization's name must have 1 to ${MAX_LENGTH.name} characters.`);
  }
  const currency = input.defaultCurrency.trim().toUpperCase();
  if (!isCurrencyCode(currency)) {
    throw new Error(`The currency "${input.defaultCurrency}" is not an ISO 4217 code.`);
  }
  return {
    id: randomUUID(),
    name,
    default_currency: currency,
    format_version: FIRESTORE_FORMAT_VERSION,
    category_revision: 1,
    created_at: now,
  };
}

/** Atomically creates an organization, its first administrator and the starter categories. */
export async function createOrganization(
  { firestore, getNow }: Pick<Dependencies, 'firestore' | 'getNow'>,
  input: OrganizationInput,
): Promise<CreatedOrganization> {
  const organization = buildOrganization(input, getNow());
  const adminFields = parseInput(userFieldsSchema, {
    employee_no: '',
    approver_id: null,
    approval_scope: [],
    ...input.admin,
    role: 'admin',
  });
  const categories = STARTER_CATEGORY_NAMES.map((name) => ({
    id: randomUUID(),
    org_id: organization.id,
    name,
    daily_limit: null,
    active: true,
  }));

  return runTransaction(firestore, async (scope) => {
    const { transaction } = scope;
    const next = buildNewUser(randomUUID(), adminFields, organization, getNow());
    const admin = await saveUser(scope, { previous: undefined, next, successorId: null });
    transaction.create(getReference(firestore, 'organizations', organization.id), organization);
    for (const category of categories) {
      transaction.create(getReference(firestore, 'categories', category.id), category);
    }
    return { organization, admin, categories };
  });
}
