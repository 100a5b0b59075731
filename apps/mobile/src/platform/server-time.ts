import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";

/** Smaller differences are network latency, and would only cause needless renders. */
const OFFSET_TOLERANCE_MS = 5000;
const TICK_INTERVAL_MS = 20_000;

const useClock = create(() => ({ offsetMs: 0, now: new Date() }));

function updateClock(offsetMs = useClock.getState().offsetMs): void {
  useClock.setState({ offsetMs, now: new Date(Date.now() + offsetMs) });
}

export function syncServerTime(serverNow: Date): void {
  const offsetMs = serverNow.getTime() - Date.now();
  if (Math.abs(offsetMs - useClock.getState().offsetMs) > OFFSET_TOLERANCE_MS)
    updateClock(offsetMs);
}

/** Starts the one timer behind every `useNow`. Returns the function that stops it. */
export function startClock(): () => void {
  updateClock();
  const timer = setInterval(() => updateClock(), TICK_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(() => updateClock());

  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Returns the server's time, which is right even when the device's clock is not, and renders again as it advances. */
export function useNow(): Date {
  return useClock((state) => state.now);
}
