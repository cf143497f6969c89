import { deviceKindField, typedDeviceSchema } from '@mendlane/domain';
import { tolerant } from '@/lib/tolerant';
import { newId } from '@/platform/ids';

export const deviceFormSchema = typedDeviceSchema.extend({ kind: tolerant(deviceKindField) });

export const blankDevice = () => ({ id: newId(), brand: '', model: '', serial: '' });
