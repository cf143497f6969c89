import type { Reply } from './types';

export const CSV_TYPE = 'text/csv; charset=utf-8';

export const asAttachment = (reply: Reply, type: string, fileName: string): Reply =>
  reply.type(type).header('content-disposition', `attachment; filename="${fileName}"`);
