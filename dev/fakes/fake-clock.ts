import type { Clock } from '../../src/services/ports/system';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Time moves only through `advanceBy`, `advanceTo` and `setTime`. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private timeMs: number;

  constructor(timeMs = Date.parse('2027-01-11T09:41:00+01:00')) {
    this.timeMs = timeMs;
  }

  getTimeMs(): number {
    return this.timeMs;
  }

  startTimer(delayMs: number, callback: () => void): () => void {
    const timer = { dueAtMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advanceBy(durationMs: number): void {
    this.advanceTo(this.timeMs + durationMs);
  }

  /** Runs the timers that fall due, in order. */
  advanceTo(targetMs: number): void {
    for (let timer = this.findDueTimer(targetMs); timer; timer = this.findDueTimer(targetMs)) {
      this.timers.delete(timer);
      this.timeMs = timer.dueAtMs;
      timer.callback();
    }
    this.timeMs = targetMs;
  }

  /** Changes the wall clock as a user would. Each timer keeps its remaining delay. */
  setTime(timeMs: number): void {
    for (const timer of this.timers) {
      timer.dueAtMs += timeMs - this.timeMs;
    }
    this.timeMs = timeMs;
  }

  private findDueTimer(targetMs: number): Timer | undefined {
    return [...this.timers]
      .filter((timer) => timer.dueAtMs <= targetMs)
      .sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }
}
