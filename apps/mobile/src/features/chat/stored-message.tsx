import type { Message } from "@doorstep/contract/chat";
import { JOB_EVENT_LABELS } from "@doorstep/domain/job-events";
import type { ReactNode } from "react";
import { useAccount } from "../../platform/account";
import type { DateFormat } from "../../platform/format/date-format";
import { Column, Divider, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";
import { ApprovalCard } from "../payments/approval-card";
import type { StoredRow } from "./chat-rows";
import { DeliveryStatus } from "./delivery-status";
import { PhotoBubble } from "./photo-bubble";
import { TextBubble, type BubbleVariant } from "./text-bubble";

type Sender = NonNullable<Message["sender"]>;

function DaySeparator({ label }: { label: string }): ReactNode {
  return (
    <Row gap="md" style={{ paddingTop: SPACING.sm }}>
      <Column fill>
        <Divider />
      </Column>
      <Text variant="label" color="muted" role="heading">
        {label}
      </Text>
      <Column fill>
        <Divider />
      </Column>
    </Row>
  );
}

function JobEventLine({
  jobEvent,
  time,
}: {
  jobEvent: NonNullable<Message["jobEvent"]>;
  time: string;
}): ReactNode {
  return (
    <Column gap="sm" style={{ paddingVertical: SPACING.xs }}>
      <Text variant="secondary" align="center">
        {JOB_EVENT_LABELS[jobEvent.type]} · {time}
      </Text>
      {jobEvent.type === "approval_requested" && (
        <ApprovalCard jobId={jobEvent.jobId} jobEventId={jobEvent.id} />
      )}
    </Column>
  );
}

function getBubbleVariant(sender: Sender, userId: string): BubbleVariant {
  if (sender.side === "client") return "client";

  return sender.id === userId ? "own" : "teammate";
}

function SenderMessage({
  row,
  sender,
  time,
}: {
  row: StoredRow;
  sender: Sender;
  time: string;
}): ReactNode {
  const { text, photo } = row.message;
  const variant = getBubbleVariant(sender, useAccount().user.id);
  const senderLabel = `From ${variant === "own" ? "you" : sender.name}`;

  return (
    <Column
      role="article"
      aria-label={senderLabel}
      gap="xs"
      align={variant === "client" ? "flex-start" : "flex-end"}
    >
      {variant === "teammate" && row.startsGroup && (
        <Text variant="label" color="muted">
          {sender.name}
        </Text>
      )}
      {photo && <PhotoBubble key={photo.id} photo={photo} />}
      <TextBubble text={text} variant={variant} senderLabel={senderLabel} />
      {row.endsGroup && (
        <Row>
          <Text variant="caption" color="muted">
            {time}
          </Text>
          {sender.side === "pro" && (
            <DeliveryStatus status={row.isRead ? "read" : "sent"} />
          )}
        </Row>
      )}
    </Column>
  );
}

export function StoredMessage({
  row,
  dateFormat,
}: {
  row: StoredRow;
  dateFormat: DateFormat;
}): ReactNode {
  const { sender, jobEvent, createdAt } = row.message;
  const time = dateFormat.formatTime(createdAt);

  return (
    <Column style={{ paddingBottom: row.endsGroup ? SPACING.md : SPACING.xs }}>
      {row.startsDay && (
        <DaySeparator label={dateFormat.formatDay(createdAt)} />
      )}
      {jobEvent && <JobEventLine jobEvent={jobEvent} time={time} />}
      {sender && <SenderMessage row={row} sender={sender} time={time} />}
    </Column>
  );
}
