import type { Firestore } from 'firebase-admin/firestore';
import { getReference } from '../database/documents';
import type { Organization } from '../database/serverRecords';

export async function readOrganization(firestore: Firestore, orgId: string): Promise<Organization> {
  const organization = (await getReference(firestore, 'organizations', orgId).get()).data();
  if (!organization) throw new Error(`The document organizations/${orgId} does not exist`);
  return organization;
}
