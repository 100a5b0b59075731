import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../ui/icon";
import { Input } from "../ui/text-field";
import { SPACING } from "../ui/tokens";

const MAX_SEARCH_LENGTH = 100;

export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  /** Receives the trimmed text on each change. */
  onSearch: (search: string) => void;
}): ReactNode {
  return (
    <View style={styles.frame}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={(text) => onSearch(text.trim())}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { paddingLeft: SPACING.xxl + SPACING.sm },
  icon: { position: "absolute", left: SPACING.md, pointerEvents: "none" },
});
