import '@/lib/i18n';
import { requestCode } from '@/api/account';
import { ApiError } from '@/api/ApiError';
import { describeFailure } from '@/lib/problems';
import { Reply, server } from '../support/server';

const SAID = 'As the server words it: {{count}} $t(retry).';
const LATER = { code: 'from_a_later_server', params: { count: 3 } };
const inField = (problem) => ({ fields: { email: SAID }, fieldProblems: { email: problem } });

test.each([
  [
    { problem: { code: 'guesses_at_address', params: { count: 1, unit: 'minute' } } },
    'Too many wrong codes. Try again in 1 minute.',
  ],
  [inField({ code: 'too_long', params: { count: 90 } }), 'Use at most 90 characters.'],
  [{ problem: LATER }, SAID],
  [inField(LATER), SAID],
  [{}, SAID],
])('a refusal with %j reads: %s', async (details, text) => {
  const error = { code: 'invalid', message: SAID, ...details };
  server.on('POST /auth/code', new Reply(422, { error }));
  expect(await requestCode({ email: 'a@example.com' }).catch(describeFailure)).toMatchObject({
    text,
  });
});

test('a refusal that 0.1.0 stored in its outbox keeps its sentence', () => {
  const fields = { preferredSlot: 'That time has passed.' };
  const stored = { code: 'slot_unavailable', message: 'Not this.', fields };
  expect(describeFailure(new ApiError({ kind: 'refused', ...stored })).text).toBe(
    fields.preferredSlot,
  );
});
