// Kept apart, so that a link reaches no other booking and replaces nothing typed there.
export const BOOKING_DRAFT_KEYS = {
  plain: 'booking-draft',
  record: 'linked-booking-draft',
  unsent: 'unsent-booking-draft',
};

export const SHOP_DRAFT_KEYS = { fields: 'shop-draft', corrections: 'shop-corrections' };

const FIXED_KEYS = [...Object.values(BOOKING_DRAFT_KEYS), ...Object.values(SHOP_DRAFT_KEYS)];

export const messageDraftKey = (repairId: string) => `message-draft.${repairId}`;
export const formDraftKey = (name: string) => `form-draft.${name}`;

/** Whether a setting holds something that was typed and not yet sent. */
export const isDraftKey = (key: string): boolean =>
  FIXED_KEYS.includes(key) ||
  key.startsWith(messageDraftKey('')) ||
  key.startsWith(formDraftKey(''));

/** Every text in a value, at any depth. The paths of a draft's photos are among them. */
export function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(textsIn) : [];
}

/** Whether any draft holds more than its id. */
export const hasDrafts = (settings: Record<string, unknown>): boolean =>
  Object.entries(settings).some(
    ([key, draft]) => isDraftKey(key) && textsIn({ ...(draft as object), id: '' }).some(Boolean),
  );
