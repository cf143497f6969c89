import {
  LIMITS,
  messageSchema,
  pageOf,
  type Message,
  type NewMessage,
  type Page,
} from '@mendlane/domain';
import { request } from './client';
import { repairUrl } from './repairs';

const messagePageSchema = pageOf(messageSchema);
const threadUrl = (repairId: string) => `${repairUrl(repairId)}/messages`;

export async function fetchThread(repairId: string, signal: AbortSignal): Promise<Message[]> {
  const thread: Message[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Message> = await request(messagePageSchema, {
      url: threadUrl(repairId),
      params: { cursor, limit: LIMITS.pageSize },
      signal,
    });
    thread.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return thread;
}

export const sendMessage = (
  repairId: string,
  data: NewMessage,
  options: { repeatable: boolean; signal?: AbortSignal } = { repeatable: true },
) => request(messageSchema, { method: 'POST', url: threadUrl(repairId), data, ...options });
