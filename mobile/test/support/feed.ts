import { LIMITS, type Feed, type FeedQuery, type Message, type Repair } from '@mendlane/domain';

/** A change feed over whatever a test publishes. */
export function createFeed() {
  const changes: Repair[] = [];
  const messages: Message[] = [];
  const held: (() => void)[] = [];

  const find = (id: string) => changes.findLast((repair) => repair.id === id);
  const thread = (id: string) => messages.filter(({ repairId }) => repairId === id);

  function publish(repairs: Repair[], added: Message[] = []) {
    changes.push(...repairs);
    messages.push(...added);
    held.splice(0).forEach((release) => release());
  }

  async function read({ since, wait, limit }: FeedQuery): Promise<Feed> {
    const start = Number(since ?? 0);
    if (wait && start === changes.length) await new Promise<void>((wake) => held.push(wake));

    const reset = since === undefined || start > changes.length;
    const from = reset ? 0 : start;
    const end = Math.min(from + limit, changes.length);
    const items = changes.slice(from, end).filter((repair) => find(repair.id) === repair);
    return {
      items,
      messages: items.flatMap(({ id }) => thread(id).slice(-LIMITS.feedThreadLength)),
      next: end < changes.length ? String(end) : null,
      since: String(end),
      reset,
    };
  }

  return { find, thread, publish, read };
}
