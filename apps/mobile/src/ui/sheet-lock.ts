import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";

/** A locked sheet cannot be dismissed, so that it stays to show the outcome of its pending action. */
interface SheetLock {
  isLocked: boolean;
  /** Returns the function that releases the lock. */
  acquireLock: () => () => void;
}

export const SheetLockContext = createContext<SheetLock | null>(null);

/** Returns the value for `SheetLockContext`. */
export function useSheetLockState(): SheetLock {
  const [holderCount, setHolderCount] = useState(0);
  const isLocked = holderCount > 0;

  const acquireLock = useCallback(() => {
    setHolderCount((count) => count + 1);

    return () => setHolderCount((count) => count - 1);
  }, []);

  return useMemo(() => ({ isLocked, acquireLock }), [isLocked, acquireLock]);
}

/** Locks the enclosing sheet, if any, while `isBusy`. Returns whether any component has locked it. */
export function useSheetLock(isBusy: boolean): boolean {
  const lock = use(SheetLockContext);
  const acquireLock = lock?.acquireLock;

  useLayoutEffect(
    () => (isBusy ? acquireLock?.() : undefined),
    [isBusy, acquireLock],
  );

  return lock?.isLocked ?? false;
}
