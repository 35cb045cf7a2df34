import { randomUUID } from 'node:crypto';
import type { Category, User } from '@waystamp/domain/records';
import { callAs, findRecords } from './stackServer';

/** Applies `changes` to the category called `name`, which is created if it does not exist. */
export async function saveCategory(
  admin: User,
  name: string,
  changes: Partial<Pick<Category, 'name' | 'daily_limit' | 'active'>> = {},
): Promise<Category> {
  const [existing] = await findRecords('categories', { org_id: admin.org_id, name });
  const { category } = await callAs(admin, 'saveCategory', {
    categoryId: existing?.id ?? randomUUID(),
    fields: { name, daily_limit: null, active: true, ...existing, ...changes },
  });
  return category;
}
