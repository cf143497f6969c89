import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Person } from '../../accounts';
import { SCENES } from './scenes';

export type SamplePhoto = keyof typeof SCENES;

const framed = (scene: string) => `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
    <filter id="soft" x="-100%" y="-100%" width="300%" height="300%"><feGaussianBlur stdDeviation="11"/></filter>
    <linearGradient id="glass" x2="1" y2="1"><stop stop-color="#39424f"/><stop offset=".6" stop-color="#0f1218"/></linearGradient>
    <linearGradient id="metal" x2="1" y2="1"><stop stop-color="#e2e5e9"/><stop offset="1" stop-color="#969da7"/></linearGradient>
    <radialGradient id="lens" r=".75"><stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".4"/></radialGradient>
    ${scene}
    <rect width="1200" height="900" fill="url(#lens)"/>
  </svg>`;

export const drawSvg = (svg: string): Promise<Buffer> => sharp(Buffer.from(svg)).jpeg().toBuffer();
export const drawScene = (scene: string): Promise<Buffer> => drawSvg(framed(scene));
export const drawPhoto = (name: SamplePhoto): Promise<Buffer> => drawScene(SCENES[name]);

export function photoForm(jpeg: Buffer): FormData {
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('photo', new Blob([new Uint8Array(jpeg)]), 'photo.jpg');
  return form;
}

export async function uploadJpeg(person: Person, jpeg: Promise<Buffer>): Promise<string> {
  return (await person.post<{ path: string }>('/photos', photoForm(await jpeg))).path;
}

export const uploadPhotos = (person: Person, names: SamplePhoto[] = []): Promise<string[]> =>
  Promise.all(names.map((name) => uploadJpeg(person, drawPhoto(name))));
