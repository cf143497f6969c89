import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { Client } from './client';
import type { Person, TestServer } from './server';

export const canvas = (width: number, height: number, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

export const SMALL_JPEG = await canvas(64, 48).jpeg().toBuffer();

export const fileOf = (bytes: Buffer) =>
  new File([new Uint8Array(bytes)], 'photo.jpg', { type: 'image/jpeg' });

export function formOf(...parts: [name: string, value: string | File][]) {
  const form = new FormData();
  for (const [name, value] of parts) form.append(name, value);
  return form;
}

export const photoForm = (bytes: Buffer = SMALL_JPEG, id: string = randomUUID()) =>
  formOf(['id', id], ['photo', fileOf(bytes)]);

/** The path of a new loose photo. */
export async function uploaded(who: Client, bytes?: Buffer): Promise<string> {
  const answer = await who.post('/photos', photoForm(bytes));
  expect(answer).toMatchObject({ status: 201 });
  return answer.body.path;
}

export const fetchPhoto = (server: TestServer, { token }: Person, url: string) =>
  server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
