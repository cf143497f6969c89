import type { Server } from 'node:tls';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { LISTENER_TLS } from '../tls';
import {
  checkCertificate,
  expiryWarning,
  readCertificateFiles,
  type Certificate,
  type CertificateSettings,
} from './certificate';

// The files are reread, since change events miss swapped links and network volumes.
const LOOK_EVERY_MS = 1000;

interface Renewals {
  /** Reads the files now, and logs the outcome. It never rejects. */
  reload: () => Promise<void>;
  stop: () => Promise<void>;
}

/** Gives new connections each sound renewal of the certificate. Open ones are left alone. */
export function followRenewals(
  listener: Server,
  first: Certificate,
  { settings, log }: { settings: CertificateSettings; log: FastifyBaseLogger },
): Renewals {
  let current = first;
  let refusal: { reason: string; logged: boolean } | undefined;
  let warnedAt = -Infinity;
  let looking = Promise.resolve();

  async function takeRenewal(asked: boolean) {
    const files = await readCertificateFiles(settings);
    if (!asked && files.cert === current.cert && files.key === current.key) return;
    const renewed = await checkCertificate(files, settings);
    // Node resets every option that is not given again.
    listener.setSecureContext({ ...files, ...LISTENER_TLS });
    current = renewed;
    warnedAt = -Infinity;
    log.info({ expiresAt: current.expiresAt }, 'certificate reloaded');
  }

  /** A renewal writes two files in turn, so a fault counts once a second look confirms it. */
  function noteRefusal(error: unknown, asked: boolean) {
    const reason = String(error);
    const earlier = refusal?.reason === reason ? refusal : undefined;
    if (asked || earlier?.logged === false) {
      log.error({ err: error }, 'certificate not reloaded, keeping the one in use');
    }
    refusal = { reason, logged: asked || Boolean(earlier) };
  }

  function warnDaily() {
    const warning = expiryWarning(current);
    if (!warning || Date.now() - warnedAt < millisecondsInDay) return;
    warnedAt = Date.now();
    log.warn({ expiresAt: current.expiresAt }, warning);
  }

  async function look(asked: boolean) {
    try {
      await takeRenewal(asked);
      refusal = undefined;
    } catch (error) {
      noteRefusal(error, asked);
    }
    warnDaily();
  }

  // One at a time, so that a slow read cannot put an older certificate back.
  const lookNext = (asked: boolean) => (looking = looking.then(() => look(asked)));
  const timer = setInterval(() => void lookNext(false), LOOK_EVERY_MS).unref();
  warnDaily();

  return {
    reload: () => lookNext(true),
    stop() {
      clearInterval(timer);
      return looking;
    },
  };
}
