/** Jobs carry ids, never personal data. */
export type JobData = Record<string, string | number>;

export interface Job<Data = JobData> {
  id: string;
  queue: string;
  data: Data;
  /** By the server's clock. */
  dueAt: Date;
  /** Before any failure put it off. A series runs in this order. */
  firstDueAt: Date;
  /** Whose turn it takes. */
  shopId: string;
  tries: number;
  /** While this is ahead of the database's clock, a process is running it. */
  heldUntil: Date | null;
}
