import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import Palette from "lucide-react-native/icons/palette";
import Store from "lucide-react-native/icons/store";
import Wrench from "lucide-react-native/icons/wrench";
import { useState, type ReactNode } from "react";
import { formatTrades } from "../../components/trades";
import { useBusiness } from "../../platform/account";
import { ListGroup, ListRow } from "../../ui/list-row";
import { BrandCard } from "./brand-card";
import { BrandColorSheet } from "./brand-color-sheet";
import { ChooseCoverButton, RemoveCoverButton } from "./cover-buttons";

export function ProfileEditor(): ReactNode {
  const business = useBusiness();
  const [isChoosingColor, setIsChoosingColor] = useState(false);

  return (
    <>
      <BrandCard brand={business}>
        <ChooseCoverButton />
      </BrandCard>
      <ListGroup>
        <ListRow
          icon={Store}
          title="Name, logo and bio"
          onPress={() => router.push("/business/details")}
        />
        <ListRow
          icon={Palette}
          title="Brand color"
          onPress={() => setIsChoosingColor(true)}
        />
        <ListRow
          icon={Wrench}
          title="Trades"
          subtitle={formatTrades(business.trades)}
          onPress={() => router.push("/business/trades")}
        />
        <ListRow
          icon={MapPin}
          title="Service area"
          subtitle="Your page shows only the place name"
          onPress={() => router.push("/business/service-area")}
        />
      </ListGroup>
      {business.coverUrl ? <RemoveCoverButton /> : null}
      {isChoosingColor && (
        <BrandColorSheet onClose={() => setIsChoosingColor(false)} />
      )}
    </>
  );
}
