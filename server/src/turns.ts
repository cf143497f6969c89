interface Line {
  running: number;
  waiting: Set<() => void>;
}

interface Room {
  atOnce: number;
  /** How many more may wait, and what to throw at the next. Left out, any number may. */
  overflow?: { after: number; refuse: () => Error };
}

/** Runs a few pieces of work at a time for each key, in the order that they came. */
export class Turns {
  private readonly lines = new Map<string, Line>();

  constructor(private readonly room: Room) {}

  /** An abort gives up a place in the line. Once the work has begun, it alone can end its turn. */
  async run<Result>(key: string, work: () => Promise<Result>, signal?: AbortSignal) {
    signal?.throwIfAborted();
    const line = this.lines.get(key) ?? { running: 0, waiting: new Set() };
    this.lines.set(key, line);
    if (line.running < this.room.atOnce) line.running += 1;
    else await this.waitIn(line, signal);

    try {
      return await work();
    } finally {
      const [startNext] = line.waiting;
      if (startNext) startNext();
      else if (--line.running === 0) this.lines.delete(key);
    }
  }

  private waitIn({ waiting }: Line, signal?: AbortSignal): Promise<void> {
    const { overflow } = this.room;
    if (overflow && waiting.size >= overflow.after) throw overflow.refuse();
    return new Promise((resolve, reject) => {
      function start() {
        waiting.delete(start);
        signal?.removeEventListener('abort', leave);
        resolve();
      }
      function leave() {
        waiting.delete(start);
        reject(signal?.reason as Error);
      }
      waiting.add(start);
      signal?.addEventListener('abort', leave);
    });
  }
}
