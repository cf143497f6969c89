import { MailRefusal, type Mailer } from '../mail/delivery';
import type { MailFailure, MailTask } from '../mail/in-thread';
import { createSmtpMailer } from '../mail/smtp';

let mailer: Mailer | undefined;

export default ({ settings, mail }: MailTask): Promise<MailFailure | null> =>
  (mailer ??= createSmtpMailer(settings)).send(mail).then(
    () => null,
    (thrown: unknown) => {
      const error = thrown as Error & { cause?: { code?: string } };
      return { error, code: error.cause?.code, refused: error instanceof MailRefusal && error.of };
    },
  );
