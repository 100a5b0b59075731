import { formatTaxRate } from "@doorstep/domain/money-format";
import { router } from "expo-router";
import Landmark from "lucide-react-native/icons/landmark";
import Percent from "lucide-react-native/icons/percent";
import type { ReactNode } from "react";
import { useBusiness } from "../../platform/account";
import { useLocale } from "../../platform/format/use-format";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";

export function BusinessSettings(): ReactNode {
  const { payoutsEnabled, taxRatePpm } = useBusiness();
  const taxRate = formatTaxRate(taxRatePpm, useLocale());

  return (
    <Section title="Getting paid">
      <ListGroup>
        <ListRow
          icon={Landmark}
          title="Payout account"
          subtitle={payoutsEnabled ? "Payments on" : "Payments off"}
          onPress={() => router.push("/payouts")}
        />
        <ListRow
          icon={Percent}
          title="Tax"
          subtitle={taxRatePpm > 0 ? `${taxRate} on new jobs` : "None added"}
          onPress={() => router.push("/tax")}
        />
      </ListGroup>
    </Section>
  );
}
