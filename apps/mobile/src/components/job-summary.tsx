import { getTradeLabel, type Trade } from "@doorstep/domain/catalog";
import type { ReactNode } from "react";
import { useNumberFormat } from "../platform/format/use-format";
import { DoorIcon } from "../ui/icon";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { TRADE_ICONS } from "./trades";

interface JobSummaryProps {
  title: string;
  trade: Trade;
  clientName: string;
  distanceKm: number | null;
  /** True at the top of a detail screen. */
  isLarge?: boolean;
  trailing?: ReactNode;
}

/** The heading that offers and jobs share: what, which trade, for whom and how far. */
export function JobSummary({
  title,
  trade,
  clientName,
  distanceKm,
  isLarge,
  trailing,
}: JobSummaryProps): ReactNode {
  const { formatDistance } = useNumberFormat();
  const details = [
    getTradeLabel(trade),
    clientName,
    distanceKm !== null && formatDistance(distanceKm),
  ];

  return (
    <Row gap="md">
      <DoorIcon glyph={TRADE_ICONS[trade]} width={isLarge ? 48 : 40} />
      <Column gap="none" fill>
        <Text variant={isLarge ? "title" : "heading"}>{title}</Text>
        <Text variant="secondary">{details.filter(Boolean).join(" · ")}</Text>
      </Column>
      {trailing}
    </Row>
  );
}
