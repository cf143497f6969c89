import { subscribe } from 'node:diagnostics_channel';
import { errorBodySchema } from '@mendlane/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect } from 'vitest';
import type { ZodType } from 'zod';
import type { App } from '../../src/http/types';

type Answers = Partial<Record<number, ZodType>> | undefined;

// JSON built in SQL goes out unchecked, so each answer is held to its route's schema here.
const promisedAnswers = new WeakMap<object, Answers>();
subscribe('fastify.initialization', (message) => {
  (message as { fastify: FastifyInstance }).fastify.addHook('onRequest', (request, reply, done) => {
    promisedAnswers.set(reply.raw, request.routeOptions.schema?.response as Answers);
    done();
  });
});

export function createClient(app: () => App, token?: string, remoteAddress?: string) {
  async function send(options: InjectOptions) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await app().inject({
      remoteAddress,
      ...options,
      headers: { ...authorization, ...options.headers },
    });
    const { statusCode: status, headers } = response;
    const body = response.body ? response.json() : null;

    const schema =
      status >= 400 ? errorBodySchema : promisedAnswers.get(response.raw.res)?.[status];
    expect(schema?.parse(body), `the schema of a ${status}`).toEqual(body);
    return { status, body, headers };
  }

  return {
    send,
    get: (url: string) => send({ method: 'GET', url }),
    post: (url: string, body?: object) => send({ method: 'POST', url, body }),
    put: (url: string, body: object) => send({ method: 'PUT', url, body }),
    delete: (url: string) => send({ method: 'DELETE', url }),
    patch: (url: string, body: object) => send({ method: 'PATCH', url, body }),
  };
}

export type Client = ReturnType<typeof createClient>;

/** For `toMatchObject`: an answer that refuses, and the fields that it must name. */
export const refusal = (status: number, code: string, ...fields: string[]) => ({
  status,
  body: {
    error: {
      code,
      ...(fields.length > 0 && {
        fields: Object.fromEntries(fields.map((field) => [field, expect.any(String)])),
      }),
    },
  },
});
