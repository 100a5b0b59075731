import type { Clock } from "@doorstep/server/ports/clock";

/** A clock that runs `offsetMs` ahead of `readSourceMs`. A constant source makes it stand still. */
export class AdjustableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly readSourceMs: () => number = Date.now) {}

  getNow(): Date {
    return new Date(this.readSourceMs() + this.offsetMs);
  }

  setNow(now: Date): void {
    this.offsetMs = now.getTime() - this.readSourceMs();
  }
}
