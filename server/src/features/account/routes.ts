import { userChangeSchema, userSchema } from '@mendlane/domain';
import { answers } from '../../http/schemas';
import type { App } from '../../http/types';
import type { Services } from '../../services';
import { readUser } from './auth/users';
import { changeProfile } from './change-profile';

const tags = ['Profile'];
const response = answers({ 200: userSchema });

export function profileRoutes(app: App, services: Services): void {
  app.get('/me', { schema: { summary: 'Read your profile', tags, response } }, ({ caller }) =>
    readUser(services.db, caller.id),
  );

  app.patch(
    '/me',
    { schema: { summary: 'Change your profile', tags, body: userChangeSchema, response } },
    ({ caller, body }) => changeProfile(services, caller.id, body),
  );
}
