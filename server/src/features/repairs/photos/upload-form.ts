import multipart from '@fastify/multipart';
import { idField, LIMITS } from '@mendlane/domain';
import * as z from 'zod';
import { invalidField, Refusal, refuseField } from '../../../http/refusal';
import type { App, Request } from '../../../http/types';
import { afterReading } from '../../../http/unread-body';

const FORM_OVERHEAD_BYTES = 16 * 1024;
const FORM_BYTES = LIMITS.photoBytes + FORM_OVERHEAD_BYTES;
const HOW_TO_SEND = { problem: 'upload_format' } as const;

export interface Upload {
  id: string;
  photo: Buffer;
}

/** For the API's description only: the form is a stream, which `readUpload` checks. */
export const uploadForm = {
  consumes: ['multipart/form-data'],
  body: z.object({ id: idField, photo: z.file().mime('image/jpeg') }),
};

export async function acceptUploads(scope: App): Promise<void> {
  await scope.register(multipart, {
    limits: { files: 1, fields: 1, fieldSize: 100, fileSize: LIMITS.photoBytes },
  });
  // Any other type reaches `readUpload` unread, to be told what to send.
  scope.addContentTypeParser('*', (_request, _body, done) => {
    done(null);
  });
}

async function readParts(request: Request) {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    const tooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw tooLarge
      ? refuseField('photo_too_large', 'photo')
      : new Refusal('bad_request', HOW_TO_SEND);
  }
  return parts;
}

/** The parser reports a part that is too large only at its end, which may never come. */
const overflow = ({ raw }: Request) =>
  new Promise<never>((_resolve, reject) => {
    afterReading(raw, FORM_BYTES, () => {
      reject(refuseField('photo_too_large', 'photo'));
    });
  });

export async function readUpload(request: Request): Promise<Upload> {
  if (!request.isMultipart()) throw new Refusal('unsupported_type', HOW_TO_SEND);
  if (Number(request.headers['content-length']) > FORM_BYTES) {
    throw refuseField('photo_too_large', 'photo');
  }
  // The parser would wait for ever on a client that has already hung up.
  if (request.raw.destroyed) throw new Refusal('bad_request');
  const parts = await Promise.race([readParts(request), overflow(request)]);
  const id = idField.safeParse(parts.get('id')).data;
  if (!id) throw invalidField('id', 'photo_id_needed');
  const photo = parts.get('photo');
  if (!Buffer.isBuffer(photo)) throw invalidField('photo', 'photo_file_needed');
  return { id, photo };
}
