import { beforeEach } from 'vitest';
import { useServer, type Person } from './server';

/** A server whose every test starts on the same Monday morning, with no mail owed. */
export function useUpdateMail(...options: Parameters<typeof useServer>) {
  const server = useServer(...options);
  const start = server.clock.now();
  beforeEach(async () => {
    await server.db.deleteFrom('jobs').where('queue', '=', 'update-mail').execute();
    server.clock.set(start);
  });

  /** Once all that is due has gone: a person's mail about repairs, by how its subject starts. */
  async function mailsTo({ user }: Person, heading = '') {
    await server.dueMailSent();
    return server.mail.mails.filter(
      ({ to, subject }) =>
        to === user.email && subject.includes(' · ML-') && subject.startsWith(heading),
    );
  }

  const mailTo = ({ user }: Person, heading: string) =>
    server.mail.next(user.email, ({ subject }) => subject.startsWith(heading));

  const headingsTo = async (person: Person) =>
    (await mailsTo(person)).map(({ subject }) => subject.split(':')[0]).sort();

  return { server, mailTo, mailsTo, headingsTo };
}
