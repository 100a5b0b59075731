import { useEffect, useState } from "react";

const DEBOUNCE_MS = 200;

/** Returns `search` once typing pauses, so that a word costs one request and not one per letter. */
export function useDebouncedSearch(search: string): string {
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), DEBOUNCE_MS);

    return () => clearTimeout(timer);
  }, [search]);

  return debouncedSearch;
}
