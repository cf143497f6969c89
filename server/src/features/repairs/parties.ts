export interface Between {
  id: string;
  customerId: string;
  shopId: string;
}

const distinct = (ids: (string | undefined)[]) => [...new Set(ids.flatMap((id) => id ?? []))];

/** The rows to lock for a change to these repairs, and to a person who may have none. */
export const rowsAround = (repairs: Between[], also?: { userId: string }) => ({
  users: distinct([also?.userId, ...repairs.map((repair) => repair.customerId)]),
  shops: distinct(repairs.map((repair) => repair.shopId)),
  repairs: repairs.map((repair) => repair.id),
});
