import { parsePhone } from '@mendlane/domain/phone';

/** A typed number as the server would store it. One that it would refuse stays as typed. */
export function storedPhone(typed: string | null | undefined, country?: string | null) {
  if (!typed) return null;
  const phone = parsePhone(typed, country);
  return phone.ok ? phone.value : typed;
}
