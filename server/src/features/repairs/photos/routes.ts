import {
  LIMITS,
  photoPathOf,
  photoQuerySchema,
  problem,
  uploadedPhotoSchema,
} from '@mendlane/domain';
import { clientTurns } from '../../../http/client-turns';
import { found } from '../../../http/refusal';
import { answers, fileAnswers, idParams, operationsUnder } from '../../../http/schemas';
import { partyOf } from '../../../http/session';
import type { App, Routes } from '../../../http/types';
import { findPhoto } from './queries';
import { uploadPhoto } from './upload';
import { acceptUploads, readUpload, uploadForm } from './upload-form';

const operation = operationsUnder('Photos');
const JPEG = 'image/jpeg';

export const photoRoutes: Routes = (app, services) => {
  // An upload is held in memory, so one person may have only a few under way.
  const atOnce = LIMITS.uploadsAtOnce;
  const uploads = clientTurns(problem('upload_limit', { count: atOnce }), { atOnce });

  // In a scope of its own, since every other route takes JSON alone.
  void app.register(async (scope: App) => {
    await acceptUploads(scope);
    scope.post(
      '/photos',
      {
        validatorCompiler: () => () => true,
        ...operation('Upload a photo, to attach to a booking, a message or an intake', {
          ...uploadForm,
          response: answers({ 200: uploadedPhotoSchema, 201: uploadedPhotoSchema }),
        }),
      },
      (request, reply) =>
        uploads.run(request.caller.id, async () => {
          const upload = await readUpload(request);
          const { created } = await uploadPhoto(services, request.caller.id, upload);
          reply.code(created ? 201 : 200);
          return { path: photoPathOf(upload.id) };
        }),
    );
  });

  app.get(
    '/photos/:id',
    operation('Read a photo, or its thumbnail', {
      params: idParams,
      querystring: photoQuerySchema,
      response: fileAnswers(JPEG, 'A JPEG'),
    }),
    async ({ caller, params, query }, reply) => {
      const key = { id: params.id, userId: caller.id, partyId: partyOf(caller) };
      const { jpeg } = found(await findPhoto[query.size](services.db, key));
      return reply.type(JPEG).send(jpeg);
    },
  );
};
