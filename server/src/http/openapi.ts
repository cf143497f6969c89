import swagger from '@fastify/swagger';
import {
  deviceSchema,
  errorBodySchema,
  messageSchema,
  placeSchema,
  repairSchema,
  shopSchema,
  statusEventSchema,
  userSchema,
} from '@mendlane/domain';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import * as z from 'zod';
import { version } from '../../../package.json';
import type { App } from './types';

const schemaRegistry = z
  .registry<{ id?: string }>()
  .add(deviceSchema, { id: 'Device' })
  .add(errorBodySchema, { id: 'Refusal' })
  .add(messageSchema, { id: 'Message' })
  .add(placeSchema, { id: 'Place' })
  .add(repairSchema, { id: 'Repair' })
  .add(shopSchema, { id: 'Shop' })
  .add(statusEventSchema, { id: 'StatusEvent' })
  .add(userSchema, { id: 'User' });

const describeRoute = createJsonSchemaTransform({ schemaRegistry });

/** Describes the routes that are added after it. */
export async function serveOpenApi(app: App, publicUrl: string): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mendlane', version },
      servers: [{ url: new URL(publicUrl).origin }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform(input) {
      const { schema, url } = describeRoute(input);
      return { url, schema: input.route.config?.public ? { ...schema, security: [] } : schema };
    },
    transformObject: createJsonSchemaTransformObject({ schemaRegistry }),
  });

  app.get(
    '/openapi.json',
    { config: { public: true, rate: 'exports' }, schema: { hide: true } },
    () => app.swagger(),
  );
}
