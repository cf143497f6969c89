import { readFileSync } from 'node:fs';
import type { ConnectionOptions } from 'node:tls';
import { parse } from 'pg-connection-string';
import { refuseOthers, splitUrl, UNREADABLE_URL, type AllowedParameters } from '../hops/url-rules';
import { VERIFIED_TLS } from '../tls';
import type { ClientOptions } from './client';

/** Hosted databases print `require`. It is verified like `verify-full`. */
export const SSL_MODES = ['verify-full', 'require'] as const;
const NEGOTIATIONS = ['postgres', 'direct'] as const;

const SESSION_PARAMETERS: AllowedParameters = {
  host: 'any',
  port: 'any',
  user: 'any',
  password: 'any',
  application_name: 'any',
  options: 'any',
};

const TLS_PARAMETERS: AllowedParameters = {
  ssl: ['true', '1'],
  sslmode: SSL_MODES,
  sslrootcert: 'any',
  sslcert: 'any',
  sslkey: 'any',
  sslnegotiation: NEGOTIATIONS,
  channel_binding: ['prefer', 'require'],
};

function parseAddress(address: string) {
  try {
    return parse(address);
  } catch {
    throw new Error(UNREADABLE_URL);
  }
}

function tlsOverTcp(parameters: URLSearchParams): ConnectionOptions {
  refuseOthers(parameters, { ...SESSION_PARAMETERS, ...TLS_PARAMETERS });
  const read = (name: string) => {
    const path = parameters.get(name);
    try {
      return path === null ? undefined : readFileSync(path);
    } catch (cause) {
      throw new Error(`sets ${name} to a file that cannot be read. Check the path.`, { cause });
    }
  };
  const ca = parameters.get('sslrootcert') === 'system' ? undefined : read('sslrootcert');
  return { ca, cert: read('sslcert'), key: read('sslkey'), ...VERIFIED_TLS };
}

function tlsOverSocket(parameters: URLSearchParams): false {
  parameters.delete('sslmode', 'disable');
  const unused = Object.keys(TLS_PARAMETERS).find((name) => parameters.has(name));
  if (unused) throw new Error(`sets ${unused}, but a Unix socket has no TLS. Remove it.`);
  refuseOthers(parameters, SESSION_PARAMETERS);
  return false;
}

/** The driver never sees the parameters, since it would let them override our TLS options. */
export function parseDatabaseUrl(url: string): ClientOptions {
  const { address, parameters } = splitUrl(url);
  const given = parseAddress(address);
  const host = parameters.get('host') ?? given.host;
  const port = parameters.get('port') ?? given.port;
  if (!host) throw new Error('names no host. For a Unix socket, add ?host=/its/folder.');
  if (port && !(/^\d+$/.test(port) && Number(port) <= 65_535)) throw new Error(UNREADABLE_URL);
  return {
    host,
    port: port ? Number(port) : undefined,
    user: parameters.get('user') ?? given.user,
    password: parameters.get('password') ?? given.password,
    database: given.database ?? undefined,
    application_name: parameters.get('application_name') ?? 'mendlane',
    options: parameters.get('options') ?? undefined,
    ssl: host.startsWith('/') ? tlsOverSocket(parameters) : tlsOverTcp(parameters),
    sslnegotiation: NEGOTIATIONS.find((each) => each === parameters.get('sslnegotiation')),
    enableChannelBinding: parameters.has('channel_binding'),
    requireChannelBinding: parameters.has('channel_binding', 'require'),
  };
}
