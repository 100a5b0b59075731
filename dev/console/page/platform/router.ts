import { useEffect, useState } from "preact/hooks";

function readPath(): string {
  return location.hash.slice(1) || "/";
}

export function openPath(path: string): void {
  location.hash = path;
}

/** Opens `path` without a history entry, so Back does not return to the current path. */
export function replacePath(path: string): void {
  location.replace(`#${path}`);
}

export function usePath(): string {
  const [path, setPath] = useState(readPath);

  useEffect(() => {
    const followHash = (): void => {
      setPath(readPath());
      scrollTo(0, 0);
    };
    addEventListener("hashchange", followHash);

    return () => removeEventListener("hashchange", followHash);
  }, []);

  return path;
}
