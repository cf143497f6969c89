import * as z from 'zod';
import { dateField, idField, instantField } from '../api/fields';
import { outcomeField, PART_ORIGINS } from '../bench/work';
import { serviceField } from '../repairs/services';
import type { AddedRepair } from './added-repair';
import { deviceSchema } from './device';

const entrySchema = z.object({
  id: idField.describe('The repair’s'),
  date: dateField,
  shopName: z.string().nullable(),
  services: z.array(serviceField),
  summary: z.string().nullable(),
  record: z
    .object({
      reference: z.string(),
      outcome: outcomeField.nullable(),
      origins: z.array(z.enum(PART_ORIGINS)),
      warrantyUntil: dateField.nullable(),
      inWarranty: z.boolean(),
      hasAddendum: z.boolean().describe('From the shop'),
      otherModel: z.boolean().describe('It names the device otherwise than its owner does today'),
      otherSerialEnding: z.string().nullable().describe('Set when its serial is not today’s'),
      byModelOnly: z.boolean().describe('It is a removed device’s, and no serial tells them apart'),
      notes: z
        .object({ workDone: z.string().nullable(), parts: z.array(z.string()) })
        .nullable()
        .describe('A buyer sees them only if the link’s notesOf names the repair'),
    })
    .nullable()
    .describe('Null for a repair that the owner added'),
});
export type HistoryEntry = z.infer<typeof entrySchema>;

export function addedEntry({ id, date, shopName, services, summary }: AddedRepair): HistoryEntry {
  return { id, date, shopName, services, summary, record: null };
}

/** All that a buyer is shown. It has no person, price or whole serial. */
export const deviceHistorySchema = z.object({
  device: deviceSchema.pick({ kind: true, brand: true, model: true }),
  serialEnding: z.string().nullable(),
  serialRead: z.boolean().describe('A shop read that serial off the device'),
  mayBeIncomplete: z
    .boolean()
    .describe('A removed device of its kind has records, and only its name tells the two apart'),
  entries: z.array(entrySchema).describe('Newest first'),
});
export type DeviceHistory = z.infer<typeof deviceHistorySchema>;

export const newShareSchema = z.object({
  id: idField,
  notesOf: z.array(idField).optional().describe('Repairs whose work note and part names are shown'),
});
export type NewShare = z.infer<typeof newShareSchema>;

export const shareSchema = z.object({
  id: idField,
  url: z.string().describe('A public page'),
  notesOf: z.array(idField),
  createdAt: instantField,
  expiresAt: instantField,
});
export type Share = z.infer<typeof shareSchema>;

export const historyPdfQuerySchema = z.object({
  shareId: idField
    .optional()
    .describe('The link whose QR code and notes it has. Left out, the newest'),
});
