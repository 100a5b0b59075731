import { DAY_MS, HOUR_MS, MINUTE_MS } from "@doorstep/domain/time";
import type { VNode } from "preact";
import { ActionButton } from "../components/action-button";
import { formatTime } from "../platform/format";
import { callTool } from "../platform/tool-client";

const CLOCK_STEPS = [
  { label: "+30 min", durationMs: 30 * MINUTE_MS },
  { label: "+3 h", durationMs: 3 * HOUR_MS },
  { label: "+1 day", durationMs: DAY_MS },
  { label: "+1 week", durationMs: 7 * DAY_MS },
];

export function ClockTool({ now }: { now: string }): VNode {
  return (
    <section class="stack tight">
      <div class="split">
        <h3>Clock</h3>
        <time dateTime={now}>{formatTime(now)}</time>
      </div>
      <div class="row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <ActionButton
            key={label}
            label={label}
            action={() => callTool("clock/advance", { durationMs })}
          />
        ))}
      </div>
      <p class="muted">
        Brings on reminders, expiries and no-shows. It never goes back.
      </p>
    </section>
  );
}
