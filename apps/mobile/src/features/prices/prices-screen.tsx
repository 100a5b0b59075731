import { router } from "expo-router";
import Import from "lucide-react-native/icons/import";
import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Tag from "lucide-react-native/icons/tag";
import { useState, type ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { SearchField } from "../../components/search-field";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { IconButton } from "../../ui/icon-button";
import { ExportButton } from "../csv/export-button";
import { TabScreen } from "../shell/tab-screen";
import { PreviewCard } from "./preview-card";
import { JobSizeFields, PreviewCheckbox } from "./preview-controls";
import { PriceItemCard } from "./price-item-card";
import { PriceItemSheet, type EditedItem } from "./price-item-sheet";
import { usePriceList } from "./use-price-list";
import { usePricePreview } from "./use-price-preview";

function openImport(): void {
  router.push("/import/prices");
}

function NoPrices(): ReactNode {
  return (
    <EmptyState
      icon={Tag}
      title="No prices yet"
      message="Add what you charge for your common jobs, and clients see your range before they post."
    >
      <Button
        label="Import a price list"
        variant="secondary"
        onPress={openImport}
      />
    </EmptyState>
  );
}

function NoMatches(): ReactNode {
  return (
    <EmptyState
      icon={SearchX}
      tone="muted"
      title="No price matches"
      message="Try fewer words, or add it as a new price."
    />
  );
}

export function PricesScreen(): ReactNode {
  const [search, setSearch] = useState("");
  const [editedItem, setEditedItem] = useState<EditedItem | null>(null);
  const priceList = usePriceList(search);
  const preview = usePricePreview(priceList.data?.pages ?? []);
  const hasItems = Boolean(usePriceList("").data?.pages[0]?.items.length);

  return (
    <TabScreen
      title="Prices"
      isScrollable={false}
      actions={
        <>
          <IconButton
            label="Import prices"
            icon={Import}
            onPress={openImport}
          />
          <ExportButton kind="prices" />
        </>
      }
      footer={
        <Button
          label="Add price"
          icon={Plus}
          onPress={() => setEditedItem("new")}
        />
      }
    >
      {hasItems && <PreviewCard preview={preview} />}
      <PagedList
        query={priceList}
        header={
          // The field stays while it filters the list, even once the last price is deleted.
          (hasItems || search !== "") && (
            <>
              <SearchField label="Search prices" onSearch={setSearch} />
              <JobSizeFields preview={preview} />
            </>
          )
        }
        renderItem={(item) => (
          <PriceItemCard
            item={item}
            leading={<PreviewCheckbox item={item} preview={preview} />}
            onEdit={() => setEditedItem(item)}
          />
        )}
        emptyState={hasItems ? <NoMatches /> : <NoPrices />}
      />
      {editedItem && (
        <PriceItemSheet item={editedItem} onClose={() => setEditedItem(null)} />
      )}
    </TabScreen>
  );
}
