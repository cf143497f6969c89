import { savedRepliesSchema, type TypedReply } from '@mendlane/domain';
import { request } from './client';

export const fetchSavedReplies = (shopId: string) =>
  request(savedRepliesSchema, { url: `/shops/${shopId}/replies` });

/** With no reply, it is removed. */
export const changeSavedReply = (shopId: string, id: string, data?: TypedReply) =>
  request(savedRepliesSchema, {
    method: data ? 'PUT' : 'DELETE',
    url: `/shops/${shopId}/replies/${id}`,
    data,
    repeatable: true,
  });
