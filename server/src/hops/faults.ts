const DIAGNOSES: [sign: RegExp, words: string][] = [
  [/CERT_HAS_EXPIRED/, 'has an expired certificate. Renew it, or correct this machine’s clock.'],
  [/CERT_NOT_YET_VALID/, 'has a certificate that is not valid yet. Check this machine’s clock.'],
  [
    /ERR_TLS_CERT_ALTNAME_INVALID/,
    'has a certificate for another host. Use a name that it lists, or reissue it for this one.',
  ],
  [
    /SELF_SIGNED_CERT|UNABLE_TO_(VERIFY_LEAF|GET_ISSUER)|CERT_UNTRUSTED|CERT_SIGNATURE_FAILURE/,
    'has an untrusted certificate. Have it send its whole chain, and name the file of a private authority in NODE_EXTRA_CA_CERTS.',
  ],
  [
    /alert (protocol version|handshake failure)|unsupported protocol/,
    'refused the TLS handshake. It must offer TLS 1.3, or 1.2 with ECDHE and AES-GCM or ChaCha20.',
  ],
  [/ECONNREFUSED|ENOENT/, 'is not listening. Check the host and port, and that it is running.'],
  [/ENOTFOUND|EAI_AGAIN|EDNS/, 'has a name that does not resolve. Check its spelling.'],
  [
    /ETIMEDOUT|E(HOST|NET)UNREACH|timeout expired/,
    'did not answer in time. Check the host, the port and any firewall.',
  ],
];

/** An error with its causes, as an operator reads it. */
export function explain(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(explain).join('; ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${explain(error.cause)}` : error.message;
}

function signsOf(error: unknown): string {
  if (!(error instanceof Error)) return '';
  // Nodemailer moves the system's code aside for its own.
  const { code, originalCode }: Error & { code?: string; originalCode?: string } = error;
  return [code, originalCode, error.message].join(' ');
}

/** Says what is wrong with a peer and how to fix it. A hop's own diagnoses come first. */
export function hopFault(peer: string, cause: unknown, own: typeof DIAGNOSES = []): Error {
  const signs = signsOf(cause);
  const [, words] = [...own, ...DIAGNOSES].find(([sign]) => sign.test(signs)) ?? [];
  return words ? new Error(`${peer} ${words}`) : new Error(`${peer} could not be used`, { cause });
}
