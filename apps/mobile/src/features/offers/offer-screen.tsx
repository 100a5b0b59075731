import { getOfferStatus } from "@doorstep/domain/offer-machine";
import type { ReactNode } from "react";
import { PhotoGallery } from "../../components/photos/photo-gallery";
import { QueryScreen } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { useRouteId } from "../../platform/navigation";
import { useApi, type Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { OfferActions } from "./offer-actions";
import { OfferDetails } from "./offer-details";
import { OfferEndedNotice } from "./offer-ended-notice";
import { OfferExpiry } from "./offer-expiry";
import { OfferQuote } from "./offer-quote";
import { OfferSummary } from "./offer-summary";

function OfferContent({ offer }: { offer: Schemas["Offer"] }): ReactNode {
  const status = getOfferStatus(
    { ...offer, expiresAt: new Date(offer.expiresAt) },
    useNow(),
  );

  return (
    <Screen
      title="Job offer"
      footer={
        status === "pending" ? (
          <OfferActions offer={offer} />
        ) : (
          <OfferEndedNotice status={status} jobId={offer.jobId} />
        )
      }
    >
      <Column gap="lg">
        <PhotoGallery urls={offer.jobRequest.photoUrls} />
        <OfferSummary offer={offer} isLarge />
        <Row justify="space-between" wrap>
          <Column gap="none" style={{ flexShrink: 1 }}>
            <OfferQuote offer={offer} variant="amount" />
            {offer.quoteMaxCents !== null && (
              <Text variant="secondary">From your prices</Text>
            )}
          </Column>
          {status === "pending" && <OfferExpiry expiresAt={offer.expiresAt} />}
        </Row>
      </Column>
      <OfferDetails offer={offer} />
    </Screen>
  );
}

export function OfferScreen(): ReactNode {
  const api = useApi();
  const path = { id: useRouteId() };

  // Loading the slots now lets Accept open without a wait.
  api.useQuery("get", "/v1/offers/{id}/slots", { params: { path, query: {} } });

  return (
    <QueryScreen
      title="Job offer"
      query={api.useQuery("get", "/v1/offers/{id}", { params: { path } })}
    >
      {(offer) => <OfferContent offer={offer} />}
    </QueryScreen>
  );
}
