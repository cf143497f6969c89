import { parsePhone } from '@mendlane/domain/phone';
import { invalidField } from './refusal';

export function checkedPhone(typed: string | null | undefined, country?: string, field = 'phone') {
  if (!typed) return typed;
  const phone = parsePhone(typed, country);
  if (!phone.ok) throw invalidField(field, phone.problem);
  return phone.value;
}
