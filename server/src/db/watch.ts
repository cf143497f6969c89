/** Waits for wake-ups until its time is over. One that comes between two waits is kept. */
export class Watch {
  over = false;
  private woken = false;
  private resume: (() => void) | undefined;
  private readonly timer: NodeJS.Timeout;

  constructor(
    milliseconds: number,
    private readonly onEnd: () => void,
  ) {
    this.timer = setTimeout(this.end, milliseconds);
  }

  async next(): Promise<void> {
    if (!this.woken && !this.over) await new Promise<void>((resolve) => (this.resume = resolve));
    this.woken = false;
  }

  wake(): void {
    this.woken = true;
    this.resume?.();
  }

  readonly end = (): void => {
    if (this.over) return;
    this.over = true;
    clearTimeout(this.timer);
    this.onEnd();
    this.wake();
  };
}
