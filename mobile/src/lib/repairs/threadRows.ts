import { dateInZone, MINUTE_MS, type Message } from '@mendlane/domain';

const RUN_MS = 5 * MINUTE_MS;

const sameRun = (earlier: Message, later: Message) =>
  earlier.senderId === later.senderId &&
  Boolean(earlier.readAt) === Boolean(later.readAt) &&
  Date.parse(later.at) - Date.parse(earlier.at) < RUN_MS;

/** A divider opens each day, and one person's quick run of messages shares a single caption. */
export function threadRows(messages: Message[], zone: string) {
  const days = messages.map(({ at }) => dateInZone(new Date(at), zone));
  return messages.map((message, index) => {
    const next = messages[index + 1];
    return {
      message,
      opensDay: days[index] !== days[index - 1],
      endsRun: !next || days[index] !== days[index + 1] || !sameRun(message, next),
    };
  });
}
