interface Between {
  id: string;
  customerId: string;
  shopId: string;
}

const distinct = (ids: (string | null | undefined)[]) => [
  ...new Set(ids.flatMap((id) => id ?? [])),
];

/** The rows to lock for a change to these repairs, and to a person or shop that may have none. */
export const rowsAround = (
  repairs: Between[],
  also: { userId?: string; shopId?: string | null } = {},
) => ({
  users: distinct([also.userId, ...repairs.map((repair) => repair.customerId)]),
  shops: distinct([also.shopId, ...repairs.map((repair) => repair.shopId)]),
  repairs: repairs.map((repair) => repair.id),
});
