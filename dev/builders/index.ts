export { createAttachment } from './attachments';
export { saveCategory } from './categories';
export { createExpense } from './expenses';
export { createTestOrganization, type TestOrganization } from './organizations';
export {
  callAs,
  createCustomToken,
  createDependencies,
  findRecords,
  getAdminFirestore,
  readRecord,
  readStoredFile,
} from './stackServer';
export { createTrip, getRelativeDate } from './trips';
export { createUniqueEmail, createUser, updateUser } from './users';
export { applyAction } from './workflow';
