import { EventEmitter, once } from 'node:events';
import { SIGN_IN } from '@mendlane/domain';

interface Addressed {
  to: string;
  /** The sign-in code, if the mail carries one. */
  code: string | null;
}

export interface Inbox<Mail> {
  /** Everything delivered so far, oldest first. */
  mails: Mail[];
  deliver: (mail: Mail) => void;
  /** The oldest mail to an address that no earlier call took, waiting for one if need be. */
  next: (to: string, wanted?: (mail: Mail) => boolean) => Promise<Mail>;
  nextCode: (to: string) => Promise<string>;
  clear: () => void;
}

// Only a sign-in mail opens with digits. Others may hold some further on, in a device's name.
const CODE = new RegExp(`^\\d{${SIGN_IN.codeDigits}}\\b`);
const PATIENCE_MS = 30_000;

export const findCode = (subject: string): string | null => CODE.exec(subject)?.[0] ?? null;

export function createInbox<Mail extends Addressed = Addressed>(): Inbox<Mail> {
  const mails: Mail[] = [];
  const taken = new WeakSet<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const next: Inbox<Mail>['next'] = async (to, wanted = () => true) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const mail = mails.find((each) => each.to === to && !taken.has(each) && wanted(each));
      if (mail) {
        taken.add(mail);
        return mail;
      }
      await once(arrivals, 'mail', { signal }).catch(() => {
        throw new Error(`The mail awaited for ${to} never came.`);
      });
    }
  };

  return {
    mails,
    deliver(mail) {
      mails.push(mail);
      arrivals.emit('mail');
    },
    next,
    nextCode: async (to) => String((await next(to, ({ code }) => code !== null)).code),
    clear() {
      mails.length = 0;
    },
  };
}
