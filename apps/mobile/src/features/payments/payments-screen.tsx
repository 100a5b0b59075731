import { formatTaxRate } from "@doorstep/domain/money-format";
import { router } from "expo-router";
import Percent from "lucide-react-native/icons/percent";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { RefreshButton } from "../../components/refresh-button";
import { Screen } from "../../components/screen";
import { useBusiness } from "../../platform/account";
import { formatCount } from "../../platform/format/count";
import { useLocale, useMoneyFormat } from "../../platform/format/use-format";
import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";
import { EmptyState } from "../../ui/empty-state";
import { Column } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";
import { ExportButton } from "../csv/export-button";
import { PaymentCard } from "./payment-card";

function UnpaidSummary({
  unpaidCount,
  unpaidCents,
}: {
  unpaidCount: number;
  unpaidCents: number;
}): ReactNode {
  const { formatExactMoney } = useMoneyFormat();

  return (
    <Column gap="none" style={{ padding: SPACING.lg }}>
      <Text variant="label">Still owed</Text>
      <Text variant="amount">{formatExactMoney(unpaidCents)}</Text>
      <Text variant="secondary">
        {unpaidCount === 0
          ? "Every finished job is paid"
          : formatCount(unpaidCount, "unpaid job")}
      </Text>
    </Column>
  );
}

export function PaymentsScreen(): ReactNode {
  const locale = useLocale();
  const { taxRatePpm } = useBusiness();
  const query = useApi().useInfiniteQuery(
    "get",
    "/v1/payments",
    {},
    usePagingOptions(),
  );
  const firstPage = query.data?.pages[0];
  const hasItems = firstPage !== undefined && firstPage.items.length > 0;

  return (
    <Screen title="Payments" isScrollable={false} actions={<RefreshButton />}>
      <PagedList
        query={query}
        header={
          <>
            <ListGroup>
              {hasItems && <UnpaidSummary {...firstPage} />}
              <ListRow
                icon={Percent}
                title="Tax"
                subtitle={
                  taxRatePpm > 0
                    ? `${formatTaxRate(taxRatePpm, locale)} on new jobs`
                    : "None added to bills"
                }
                onPress={() => router.push("/tax")}
              />
            </ListGroup>
            {hasItems && <ExportButton kind="payments" />}
          </>
        }
        renderItem={(item, index) =>
          index === 0 || index === firstPage?.unpaidCount ? (
            <Section title={item.paidAt ? "Received" : "To collect"}>
              <PaymentCard item={item} />
            </Section>
          ) : (
            <PaymentCard item={item} />
          )
        }
        emptyState={
          <EmptyState
            icon={Wallet}
            title="No payments yet"
            message="Complete a job and request payment. Anything unpaid stays on top."
          />
        }
      />
    </Screen>
  );
}
