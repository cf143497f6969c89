import type { NodemailerError } from 'nodemailer';

const TRY_MORE_AFTER_MS = 1000;

const isTurnedAway = ({ command, responseCode }: NodemailerError) =>
  command === 'CONN' && responseCode === 421;

/**
 * Many mail servers take only a few connections from a sender. A mail that is turned away while
 * others are under way waits for one of theirs, and later mails wait behind it.
 */
export class ConnectionLimit {
  private underWay = 0;
  private turnedAwayAt = 0;
  private readonly waiting: (() => void)[] = [];

  async run(send: () => Promise<unknown>): Promise<void> {
    const { waiting } = this;
    if (waiting.length > 0) await new Promise<void>((resume) => waiting.push(resume));
    try {
      while (!(await this.attempt(send))) {
        await new Promise<void>((resume) => waiting.unshift(resume));
      }
    } finally {
      const mayBeRoom = performance.now() - this.turnedAwayAt > TRY_MORE_AFTER_MS;
      for (const resume of waiting.splice(0, mayBeRoom ? 2 : 1)) resume();
    }
  }

  private async attempt(send: () => Promise<unknown>): Promise<boolean> {
    this.underWay += 1;
    try {
      await send();
      return true;
    } catch (error) {
      if (this.underWay === 1 || !isTurnedAway(error as NodemailerError)) throw error;
      this.turnedAwayAt = performance.now();
      return false;
    } finally {
      this.underWay -= 1;
    }
  }
}
