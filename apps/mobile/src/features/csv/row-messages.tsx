import type { RowMessage } from "@doorstep/contract/csv";
import { useState, type ReactNode } from "react";
import { Button } from "../../ui/button";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 50;

export function RowMessages({
  title,
  rows,
}: {
  title: string;
  rows: RowMessage[];
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <ListGroup>
        {rows.slice(0, visibleCount).map(({ line, message }) => (
          <ListRow key={line} title={`Line ${line}`} subtitle={message} />
        ))}
      </ListGroup>
      {rows.length > visibleCount && (
        <Button
          label="Show more"
          variant="quiet"
          onPress={() => setVisibleCount(visibleCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}
