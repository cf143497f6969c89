import { messageSchema, pageOf, type NewMessage } from '@mendlane/domain';
import { request, requestAll } from './client';
import { repairUrl } from './repairs';

const messagePageSchema = pageOf(messageSchema);
const threadUrl = (repairId: string) => `${repairUrl(repairId)}/messages`;

export const fetchThread = (repairId: string, signal: AbortSignal) =>
  requestAll(messagePageSchema, { url: threadUrl(repairId), signal });

export const sendMessage = (
  repairId: string,
  data: NewMessage,
  options: { repeatable: boolean; signal?: AbortSignal } = { repeatable: true },
) => request(messageSchema, { method: 'POST', url: threadUrl(repairId), data, ...options });
