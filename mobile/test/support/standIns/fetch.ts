import { AxiosHeaders } from 'axios';
import { device } from '../device';
import { server } from '../server';

const PIECE_BYTES = 3;

/** Asks the scripted server, and hands its answer over in small pieces. */
export async function fetch(url: string, { headers, signal }) {
  const { origin, pathname, search } = new URL(url);
  const answer = await server.adapter({
    method: 'get',
    baseURL: origin,
    url: pathname + search,
    headers: new AxiosHeaders(headers),
    responseType: 'arraybuffer',
    signal,
  });
  let sent = 0;
  async function read() {
    device.files.beforePiece(sent);
    const value = new Uint8Array(answer.data.slice(sent, (sent += PIECE_BYTES)));
    return { done: value.length === 0, value };
  }
  return {
    url,
    ok: answer.status < 300,
    status: answer.status,
    headers: new Map(Object.entries(answer.headers)),
    json: async () => JSON.parse(Buffer.from(answer.data).toString()),
    body: { getReader: () => ({ read }) },
  };
}
