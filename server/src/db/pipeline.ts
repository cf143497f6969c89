import assert from 'node:assert';
import type pg from 'pg';

export type Statement = pg.QueryConfig & { rowMode?: 'array' };
type Callback = (error: Error | null, result: pg.QueryResult) => void;

/**
 * One transaction's statements on their way to Postgres, which runs them in order. Those that are
 * sent before any is awaited share one round trip, which costs more than most of them do.
 */
export class Pipeline {
  private failure: Error | undefined;
  private ended = false;

  constructor(private readonly client: pg.PoolClient) {}

  send(statement: Statement | string): Promise<pg.QueryResult> {
    return new Promise((resolve, reject) => {
      // Postgres never hears of a statement that the driver cannot encode, and would commit without it.
      if (this.failure) throw this.failure;
      this.write(statement, (error, result) => {
        const cause = this.failure ?? error;
        if (cause) reject(cause);
        else resolve(result);
      });
    });
  }

  /** If it fails, so does all that is sent after it, the commit included, and with its error. */
  sendAhead(statement: Statement | string, onResult?: (result: pg.QueryResult) => void): void {
    this.write(statement, (error, result) => {
      if (error) this.failure ??= error;
      else onResult?.(result);
    });
  }

  async commit(): Promise<void> {
    const answer = this.send('commit');
    this.ended = true;
    assert.equal((await answer).command, 'COMMIT', 'A failed statement had ended the transaction');
  }

  async rollBack(): Promise<void> {
    this.ended = true;
    await this.client.query('rollback');
  }

  private write(statement: Statement | string, done: Callback): void {
    assert(!this.ended, 'The transaction has ended, and its connection may be in other hands');
    const { stream } = this.client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => {
        stream.uncork();
      });
    }
    this.client.query(statement, done);
  }
}
