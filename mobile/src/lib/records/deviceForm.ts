import { deviceKindField, typedDeviceSchema, type Device } from '@mendlane/domain';
import { t } from 'i18next';
import type { EditRules } from '@/lib/edits';
import { tolerant } from '@/lib/tolerant';
import { newId } from '@/platform/ids';

export const deviceFormSchema = typedDeviceSchema.extend({ kind: tolerant(deviceKindField) });

export const blankDevice = (id = newId()) => ({ id, brand: '', model: '', serial: '' });

export function describeDevicePart(part: string, device: Omit<Device, 'id'>) {
  const field = part as keyof typeof device;
  const value = field === 'kind' ? t(`deviceKinds.${device.kind}`) : device[field];
  return { label: t(`booking.device.${field}`), value };
}

export const DEVICE_EDITS: EditRules<Device> = { describe: describeDevicePart };
