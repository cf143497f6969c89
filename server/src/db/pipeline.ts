import assert from 'node:assert';
import type pg from 'pg';

type Statement = pg.QueryConfig | string;
type OnResult = (result: pg.QueryResult) => void;

/**
 * One transaction's statements on their way to Postgres, which runs them in order. Those that are
 * sent before any is awaited share one round trip, which costs more than most of them do. Once one
 * fails, so do all after it, the commit included, and with its error.
 */
export class Pipeline {
  private failure: Error | undefined;
  private ended = false;

  constructor(private readonly client: pg.PoolClient) {}

  send(statement: Statement, values: unknown[] = []): Promise<pg.QueryResult> {
    return new Promise((resolve, reject) => {
      // Postgres never hears of a statement that the driver cannot encode, and would commit without it.
      if (this.failure) throw this.failure;
      this.write(statement, values, resolve, reject);
    });
  }

  sendAhead(statement: Statement, values: unknown[] = [], onResult?: OnResult): void {
    this.write(statement, values, onResult);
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

  private write(
    statement: Statement,
    values: unknown[],
    onResult?: OnResult,
    onFailure?: (cause: Error) => void,
  ): void {
    assert(!this.ended, 'The transaction has ended, and its connection may be in other hands');
    const { stream } = this.client.connection;
    if (!stream.writableCorked) {
      stream.cork();
      process.nextTick(() => {
        stream.uncork();
      });
    }
    this.client.query(
      // The driver takes a named statement here too, though its types allow only text.
      statement as string,
      values,
      (error: Error | null, result: pg.QueryResult) => {
        if (error) this.failure ??= error;
        if (this.failure) onFailure?.(this.failure);
        else onResult?.(result);
      },
    );
  }
}
