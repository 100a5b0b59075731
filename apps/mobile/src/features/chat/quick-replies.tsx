import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Chip } from "../../ui/chips";
import { SPACING } from "../../ui/tokens";

const OFFER_REPLIES = [
  { label: "Closer photo?", text: "Could you send a closer photo?" },
  { label: "Since when?", text: "When did you first notice the problem?" },
  { label: "Best time?", text: "What time would suit you best?" },
  { label: "Parking?", text: "Is there parking close by?" },
];

const JOB_REPLIES = [
  { label: "I'm here", text: "I'm outside now." },
  { label: "Running late", text: "Sorry, I'm running about 15 minutes late." },
  { label: "Parking?", text: "Where is the best place to park?" },
  {
    label: "Getting a part",
    text: "I'm picking up a part and will be back soon.",
  },
  { label: "All done", text: "All done. Thank you for having me!" },
];

export function QuickReplies({
  hasJob,
  onChoose,
}: {
  hasJob: boolean;
  onChoose: (text: string) => void;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Quick replies"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SPACING.lg }}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: SPACING.lg }}
    >
      {(hasJob ? JOB_REPLIES : OFFER_REPLIES).map(({ label, text }) => (
        <Chip key={label} label={label} onPress={() => onChoose(text)} />
      ))}
    </ScrollView>
  );
}
