import Share2 from "lucide-react-native/icons/share-2";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { QueryScreen } from "../../components/query-view";
import { RefreshButton } from "../../components/refresh-button";
import { Screen } from "../../components/screen";
import { useIsOwner } from "../../platform/account";
import { useRuntime, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import type { Option } from "../../ui/chips";
import { Segments } from "../../ui/segments";
import { SPACING } from "../../ui/tokens";
import { ProfileEditor } from "./profile-editor";
import { ProfilePreview } from "./profile-preview";
import { usePublicProfile } from "./profile-queries";
import { ReviewList } from "./review-list";

type ProfileSegment = "preview" | "reviews" | "edit";

const MEMBER_SEGMENTS: Option<ProfileSegment>[] = [
  { value: "preview", label: "Preview" },
  { value: "reviews", label: "Reviews" },
];
const OWNER_SEGMENTS: Option<ProfileSegment>[] = [
  ...MEMBER_SEGMENTS,
  { value: "edit", label: "Edit" },
];

function ProfileContent({
  profile,
}: {
  profile: Schemas["PublicProfile"];
}): ReactNode {
  const { services } = useRuntime();
  const segments = useIsOwner() ? OWNER_SEGMENTS : MEMBER_SEGMENTS;
  const [segment, setSegment] = useState<ProfileSegment>("preview");

  return (
    <Screen
      title="Profile"
      actions={<RefreshButton />}
      isScrollable={false}
      footer={
        <Button
          label="Share link"
          icon={Share2}
          onPress={() => void services.shareLink(profile.pageUrl)}
        />
      }
    >
      <Segments options={segments} value={segment} onChange={setSegment} />
      {segment === "reviews" ? (
        <ReviewList ratings={profile.ratings} />
      ) : (
        <ScrollView
          key={segment}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {segment === "edit" ? (
            <ProfileEditor />
          ) : (
            <ProfilePreview profile={profile} />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  return (
    <QueryScreen title="Profile" query={usePublicProfile()}>
      {(profile) => <ProfileContent profile={profile} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg },
});
