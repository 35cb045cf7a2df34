import { buildObjectPath } from '@waystamp/domain/attachments';
import type { CollectionName, Status } from '@waystamp/domain/records';
import { isEditable } from '@waystamp/domain/transitions';
import { PROJECT_ID } from '../addresses';

export interface FileRequest {
  firestoreUrl: string;
  idToken: string;
  /** The subject of `idToken`. It is trusted only after Firestore has accepted the token. */
  userId: string;
  expenseId: string;
  attachmentId: string;
}

type DocumentFields = Partial<Record<string, { stringValue?: string }>>;

/** Reads as the caller, so the rules decide. */
function fetchDocument(
  { firestoreUrl, idToken }: FileRequest,
  collection: CollectionName,
  id: string,
): Promise<Response> {
  return fetch(
    `${firestoreUrl}/v1/projects/${PROJECT_ID}/databases/(default)/documents/${collection}/${id}`,
    { headers: { Authorization: `Bearer ${idToken}` } },
  );
}

/** A denied or missing document has no fields. */
async function readFields(
  request: FileRequest,
  collection: CollectionName,
  id: string,
): Promise<DocumentFields> {
  const response = await fetchDocument(request, collection, id);
  if (response.status >= 500) {
    throw new Error(`Firestore returned HTTP ${response.status} for ${collection}/${id}.`);
  }
  const { fields = {} } = (await response.json()) as { fields?: DocumentFields };
  return fields;
}

async function isPathListed(
  request: FileRequest,
  collection: 'attachments' | 'purgeRecords',
): Promise<boolean> {
  const { object_path } = await readFields(request, collection, request.attachmentId);
  return object_path?.stringValue === buildObjectPath(request.expenseId, request.attachmentId);
}

async function ownsEditableExpense(request: FileRequest): Promise<boolean> {
  const { owner_id, status } = await readFields(request, 'expenses', request.expenseId);
  return owner_id?.stringValue === request.userId && isEditable(status?.stringValue as Status);
}

export function canGetFile(request: FileRequest): Promise<boolean> {
  return isPathListed(request, 'attachments');
}

export async function canPutFile(request: FileRequest): Promise<boolean> {
  return (await ownsEditableExpense(request)) && isPathListed(request, 'attachments');
}

/** The rules answer 404 only to a member; anyone else gets 403. */
async function isRecordMissing(request: FileRequest): Promise<boolean> {
  return (await fetchDocument(request, 'attachments', request.attachmentId)).status === 404;
}

export async function canRemoveFile(request: FileRequest, isUploader: boolean): Promise<boolean> {
  if (await ownsEditableExpense(request)) return true;
  return isUploader ? isRecordMissing(request) : isPathListed(request, 'purgeRecords');
}
