import { subscribe } from 'node:diagnostics_channel';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { afterAll } from 'vitest';
import type { RouteCase } from './route-cases';
import type { Scene } from './scene';
import { newNetwork, useServer } from './server';

/** The server with its web app, the routes that it registered, and a way to call one's case. */
export function useEveryRoute() {
  const routes = new Set<string>();
  subscribe('fastify.initialization', (message) => {
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify answers HEAD with the hooks and handler of GET.
      for (const verb of [method].flat()) routes.add(`${verb === 'HEAD' ? 'GET' : verb} ${url}`);
    });
  });

  const webDir = mkdtempSync(join(tmpdir(), 'mendlane-web-'));
  writeFileSync(join(webDir, 'index.html'), '<!doctype html><title>Mendlane</title>');
  afterAll(() => {
    rmSync(webDir, { recursive: true });
  });
  const server = useServer({ webDir, mailThread: true });

  function send(route: string, { call }: RouteCase, scene: Scene, token?: string) {
    const [method, path] = route.split(' ') as ['GET', string];
    const [url, body] = call?.(scene) ?? [path];
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(Buffer.isBuffer(body) && { 'content-type': 'text/csv' }),
    };
    return server.app.inject({ method, url, body, headers, remoteAddress: newNetwork() });
  }

  return { server, routes, send };
}

export const rightfulToken = ({ by }: RouteCase, scene: Scene) =>
  by === 'anyone' ? undefined : scene[by].token;
