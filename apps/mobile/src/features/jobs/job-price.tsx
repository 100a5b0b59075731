import type { ReactNode } from "react";
import { QuoteText } from "../../components/quote-text";
import { useMoneyFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { StatusBadge } from "../../ui/badge";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { listJobBadges } from "./job-status";

/** Shows the quote range and, once there is one, the billed amount, beside the job's status. */
export function JobPriceAndStatus({ job }: { job: Schemas["Job"] }): ReactNode {
  const now = useNow();
  const { formatMoney, formatMoneyRange } = useMoneyFormat();
  const isBilledAsQuoted =
    job.billedCents === job.quoteMinCents &&
    job.billedCents === job.quoteMaxCents;

  return (
    <Row justify="space-between" wrap>
      {job.billedCents === null ? (
        <QuoteText
          variant="title"
          minCents={job.quoteMinCents}
          maxCents={job.quoteMaxCents}
          plusTax={job.taxRatePpm > 0}
        />
      ) : (
        <Column gap="none">
          <Text variant="title">{formatMoney(job.billedCents)}</Text>
          {!isBilledAsQuoted && (
            <Text variant="secondary">
              Quoted {formatMoneyRange(job.quoteMinCents, job.quoteMaxCents)}
            </Text>
          )}
        </Column>
      )}
      <Row wrap style={{ flexShrink: 1 }}>
        {listJobBadges(job, now).map((badge) => (
          <StatusBadge key={badge.label} {...badge} />
        ))}
      </Row>
    </Row>
  );
}
