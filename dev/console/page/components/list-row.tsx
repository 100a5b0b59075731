import type { ComponentChildren, VNode } from "preact";

interface ListRowProps {
  path: string;
  title: string;
  detail: string;
  /** Shown at the end of the row. */
  children?: ComponentChildren;
}

export function ListRow({
  path,
  title,
  detail,
  children,
}: ListRowProps): VNode {
  return (
    <a class="list-row split" href={`#${path}`}>
      <div>
        <strong>{title}</strong>
        <p class="muted">{detail}</p>
      </div>
      {children}
    </a>
  );
}
