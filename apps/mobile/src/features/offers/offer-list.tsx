import { router } from "expo-router";
import Inbox from "lucide-react-native/icons/inbox";
import type { ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { useBusiness, useIsOwner } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Row } from "../../ui/layout";
import { OfferCard } from "./offer-card";
import { OffersPausedNotice } from "./offers-paused-notice";
import { PaymentsOffCard } from "./payments-off-card";

export function useOfferList() {
  const pagingOptions = usePagingOptions();

  return useApi().useInfiniteQuery(
    "get",
    "/v1/offers",
    {},
    { ...pagingOptions, enabled: useIsOwner() && pagingOptions.enabled },
  );
}

function NoOffers(): ReactNode {
  return (
    <EmptyState
      icon={Inbox}
      title="No offers yet — check your service area and availability."
    >
      <Row wrap>
        <Button
          label="Service area"
          variant="secondary"
          onPress={() => router.push("/business/service-area")}
          fill
        />
        <Button
          label="Availability"
          variant="secondary"
          onPress={() => router.push("/availability")}
          fill
        />
      </Row>
      <Button
        label="Work you missed"
        variant="quiet"
        onPress={() => router.push("/missed-work")}
      />
    </EmptyState>
  );
}

export function OfferList(): ReactNode {
  const { payoutsEnabled, offersPaused } = useBusiness();

  return (
    <PagedList
      query={useOfferList()}
      header={
        payoutsEnabled ? (
          offersPaused && <OffersPausedNotice />
        ) : (
          <PaymentsOffCard />
        )
      }
      renderItem={(offer) => <OfferCard offer={offer} />}
      emptyState={<NoOffers />}
    />
  );
}
