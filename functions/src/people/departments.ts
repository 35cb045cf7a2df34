import { isDeepStrictEqual } from 'node:util';
import type { User } from '@waystamp/domain/records';
import { canReview } from '@waystamp/domain/routing';
import { isSameName } from '@waystamp/domain/text';
import { deriveId, getCollection, readByIds, type TransactionScope } from '../database/documents';
import { buildQuery, readQuery } from '../database/queries';
import type { Department } from '../database/serverRecords';

interface DepartmentResolution {
  /** The user's department and scope in the organization's spelling, without duplicates. */
  fields: Pick<User, 'department' | 'approval_scope'>;
  /** The documents to write together with the user. */
  changedDepartments: Department[];
}

function getDepartmentId(orgId: string, name: string): string {
  return deriveId(orgId, name.toLowerCase());
}

export function readDepartments(
  { firestore, transaction }: TransactionScope,
  orgId: string,
  names: readonly string[],
): Promise<Map<string, Department>> {
  const ids = names.map((name) => getDepartmentId(orgId, name));
  return readByIds(transaction, getCollection(firestore, 'departments'), ids);
}

/** The stored spelling stands while anyone else uses it. Its only user can correct it. */
async function chooseSpelling(
  { firestore, transaction }: TransactionScope,
  stored: Department | undefined,
  typedName: string,
  userId: string,
): Promise<string> {
  if (!stored || stored.name === typedName) return typedName;
  const values = { org_id: stored.org_id, department: stored.name };
  const membersQuery = buildQuery(firestore, 'usersByDepartment', values).limit(2);
  const memberIds = (await readQuery(transaction, membersQuery)).map(({ id }) => id);
  const isUsedByOthers = [...memberIds, ...stored.reviewer_ids].some((id) => id !== userId);
  return isUsedByOthers ? stored.name : typedName;
}

/** Computes the effect on `departments` of saving `user`, whose scope was `previousScope`. */
export async function resolveDepartments(
  scope: TransactionScope,
  user: User,
  previousScope: readonly string[],
): Promise<DepartmentResolution> {
  const names = [...previousScope, ...user.approval_scope, user.department];
  const typedNames = new Map(names.map((name) => [getDepartmentId(user.org_id, name), name]));
  const storedDepartments = await readDepartments(scope, user.org_id, names);

  const departments: Department[] = [];
  for (const [id, typedName] of typedNames) {
    const stored = storedDepartments.get(id);
    const reviewerIds = new Set(stored?.reviewer_ids);
    const isInScope = user.approval_scope.some((name) => isSameName(name, typedName));
    if (isInScope && canReview(user)) reviewerIds.add(user.id);
    else reviewerIds.delete(user.id);
    const name = await chooseSpelling(scope, stored, typedName, user.id);
    departments.push({ id, org_id: user.org_id, name, reviewer_ids: [...reviewerIds] });
  }

  const getSpelling = (typedName: string): string =>
    departments.find(({ name }) => isSameName(name, typedName))?.name ?? typedName;
  return {
    fields: {
      department: getSpelling(user.department),
      approval_scope: [...new Set(user.approval_scope.map(getSpelling))],
    },
    changedDepartments: departments.filter(
      (department) => !isDeepStrictEqual(department, storedDepartments.get(department.id)),
    ),
  };
}
