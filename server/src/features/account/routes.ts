import { userChangeSchema, userSchema } from '@mendlane/domain';
import { answers, operationsUnder } from '../../http/schemas';
import type { Routes } from '../../http/types';
import { readUser } from './auth/users';
import { changeProfile } from './change-profile';

const operation = operationsUnder('Profile');
const response = answers({ 200: userSchema });

export const profileRoutes: Routes = (app, services) => {
  app.get('/me', operation('Read your profile', { response }), ({ caller }) =>
    readUser(services.db, caller.id),
  );

  app.patch(
    '/me',
    operation('Change your profile', { body: userChangeSchema, response }),
    ({ caller, body }) => changeProfile(services, caller.id, body),
  );
};
