import { DEFAULT_WORKING_DAY } from "@doorstep/domain/working-hours";
import Clock from "lucide-react-native/icons/clock";
import Plus from "lucide-react-native/icons/plus";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { Screen } from "../../components/screen";
import { useDateFormat } from "../../platform/format/use-format";
import { Button } from "../../ui/button";
import { DetailLine } from "../../ui/detail-line";
import { EmptyState } from "../../ui/empty-state";
import { ErrorNotice } from "../../ui/notice";
import type { OnboardingStep } from "../business/onboarding-step";
import { PriceItemCard } from "../prices/price-item-card";
import { PriceItemSheet, type EditedItem } from "../prices/price-item-sheet";
import { usePriceList } from "../prices/use-price-list";
import { useCompleteOnboarding } from "./use-complete-onboarding";

export function FirstPricesScreen({
  step,
}: {
  step: OnboardingStep;
}): ReactNode {
  const { formatMinuteOfDay } = useDateFormat();
  const priceList = usePriceList("");
  const completeOnboarding = useCompleteOnboarding();
  const [editedItem, setEditedItem] = useState<EditedItem | null>(null);
  const hasItems = Boolean(priceList.data?.pages[0]?.items.length);
  const { startMinute, endMinute } = DEFAULT_WORKING_DAY;
  const hoursText = `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`;

  return (
    <Screen
      {...step}
      isScrollable={false}
      footer={
        <>
          <ErrorNotice error={completeOnboarding.error} />
          <Button
            label="Add price"
            icon={Plus}
            variant={hasItems ? "secondary" : "primary"}
            onPress={() => setEditedItem("new")}
          />
          <Button
            label={hasItems ? step.submitLabel : "Skip prices"}
            variant={hasItems ? "primary" : "quiet"}
            isBusy={completeOnboarding.isPending}
            onPress={() => completeOnboarding.mutate({})}
          />
        </>
      }
    >
      <PagedList
        query={priceList}
        header={
          <>
            {step.intro}
            <DetailLine
              icon={Clock}
              text={`Your hours are Monday to Friday, ${hoursText}. You can change them in Calendar.`}
            />
          </>
        }
        renderItem={(item) => (
          <PriceItemCard item={item} onEdit={() => setEditedItem(item)} />
        )}
        emptyState={
          <EmptyState
            icon={Tag}
            title="Start with your most common job"
            message="Without prices you still get offers, and name a range when you accept."
          />
        }
      />
      {editedItem && (
        <PriceItemSheet item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </Screen>
  );
}
