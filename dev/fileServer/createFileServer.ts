import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { buildObjectPath } from '@waystamp/domain/attachments';
import { MAX_ATTACHMENT_BYTES } from '@waystamp/domain/limits';
import { idSchema } from '@waystamp/domain/schemas';
import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type Request } from 'express';
import { InvalidTokenError, jwtDecode } from 'jwt-decode';
import { ZodError } from 'zod';
import { createFile } from './createFile';
import { canGetFile, canPutFile, canRemoveFile, type FileRequest } from './fileAccess';

const FILE_ROUTE = `/${buildObjectPath(':expenseId', ':attachmentId')}`;

const handleError: ErrorRequestHandler = (error: { status?: number }, _request, response, next) => {
  if (error instanceof InvalidTokenError) response.sendStatus(401);
  else if (error instanceof ZodError) response.sendStatus(400);
  else if (error.status) response.sendStatus(error.status);
  else next(error);
};

/** Beside each uploaded file, one with this suffix holds the uploader's id. Seeded files have none. */
const UPLOADER_SUFFIX = '.uploader';

async function readUploaderId(filePath: string): Promise<string | undefined> {
  const markerPath = filePath + UPLOADER_SUFFIX;
  return existsSync(markerPath) ? readFile(markerPath, 'utf8') : undefined;
}

/** Serves the files under `directory`, each at its object path, to the callers that may use it. */
export function createFileServer(directory: string, firestoreUrl: string): Express {
  function parseRequest(request: Request): FileRequest & { filePath: string } {
    const idToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const userId = jwtDecode<{ sub: string }>(idToken).sub;
    const expenseId = idSchema.parse(request.params.expenseId);
    const attachmentId = idSchema.parse(request.params.attachmentId);
    const filePath = path.join(directory, buildObjectPath(expenseId, attachmentId));
    return { firestoreUrl, idToken, userId, expenseId, attachmentId, filePath };
  }

  const server = express();
  server.use(cors());

  server.get(FILE_ROUTE, async (request, response) => {
    const file = parseRequest(request);
    if (!(await canGetFile(file))) return response.sendStatus(403);
    // The browser's cache is shared by everyone who signs in on the device.
    response.set('Cache-Control', 'no-store').sendFile(file.filePath, { dotfiles: 'allow' });
  });

  const parseBody = express.raw({ type: () => true, limit: MAX_ATTACHMENT_BYTES });
  server.put(FILE_ROUTE, parseBody, async (request, response) => {
    const file = parseRequest(request);
    const bytes = request.body as Buffer | undefined;
    if (!(await canPutFile(file))) return response.sendStatus(403);
    if (!bytes?.length) return response.sendStatus(400);
    await createFile(file.filePath + UPLOADER_SUFFIX, Buffer.from(file.userId));
    response.sendStatus((await createFile(file.filePath, bytes)) ? 201 : 200);
  });

  server.delete(FILE_ROUTE, async (request, response) => {
    const file = parseRequest(request);
    // A repeated removal succeeds even after the records that authorized it are deleted.
    if (!existsSync(file.filePath)) return response.sendStatus(204);
    const isUploader = (await readUploaderId(file.filePath)) === file.userId;
    if (!(await canRemoveFile(file, isUploader))) return response.sendStatus(403);
    await rm(file.filePath, { force: true });
    await rm(file.filePath + UPLOADER_SUFFIX, { force: true });
    response.sendStatus(204);
  });

  return server.use(handleError);
}
