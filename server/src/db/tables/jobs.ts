/** Jobs carry ids, never personal data. */
export type JobData = Record<string, string | number>;

export interface Job<Data = JobData> {
  id: string;
  queue: string;
  data: Data;
  /** By the server's clock. */
  dueAt: Date;
  tries: number;
  /** While this is ahead of the database's clock, a process is running it. */
  heldUntil: Date | null;
}
