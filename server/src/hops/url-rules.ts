/** Each parameter that has an effect, with the values that it may take. */
export type AllowedParameters = Record<string, readonly string[] | 'any'>;

const ABOUT_TLS = /ssl|tls|secure|libpq|gssenc/i;

export const UNREADABLE_URL =
  'is not a valid URL. Check the port, and percent-encode any @ / ? # or % in the login.';
const ALWAYS_VERIFIED = 'TLS is always on, with the certificate and host name verified';

export function splitUrl(url: string): { address: string; parameters: URLSearchParams } {
  // An unescaped password would otherwise be read, and then quoted, as a host or a parameter.
  if (/#|^\w+:\/\/[^/?]*[/?].*@/s.test(url)) throw new Error(UNREADABLE_URL);
  const [address = '', ...query] = url.split('?');
  return { address, parameters: new URLSearchParams(query.join('?')) };
}

/** The message follows the setting's name, and quotes no value. */
export function refuseOthers(parameters: URLSearchParams, allowed: AllowedParameters): void {
  const faults = [...parameters].flatMap(([name, value]) => {
    const values = Object.hasOwn(allowed, name) ? allowed[name] : undefined;
    if (!values) {
      // It may be the rest of a password that holds an ampersand.
      const shown = parameters.has('password') ? 'an unknown parameter' : name;
      if (ABOUT_TLS.test(name)) return `${shown}, but ${ALWAYS_VERIFIED}. Remove it.`;
      return `${shown}, which would have no effect. Remove it.`;
    }
    if (parameters.getAll(name).length > 1) return `${name} more than once. Keep one.`;
    if (values === 'any' || values.includes(value)) return [];
    const cause = /^(ssl|sslmode|requireTLS)$/.test(name)
      ? 'less than verified TLS'
      : 'an unsupported value';
    return `${name} to ${cause}. Remove it, or make it ${values.join(' or ')}.`;
  });
  if (faults.length > 0) throw new Error(`sets ${[...new Set(faults)].join(' It also sets ')}`);
}
