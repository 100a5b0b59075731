import MapPin from "lucide-react-native/icons/map-pin";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactNode } from "react";
import { Linking, Platform } from "react-native";
import type { Schemas } from "../../platform/runtime";
import { Icon } from "../../ui/icon";
import { ListRow } from "../../ui/list-row";

const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: "https://maps.apple.com/?daddr=",
  default: "https://www.google.com/maps/dir/?api=1&destination=",
});

export function JobAddressRow({ job }: { job: Schemas["Job"] }): ReactNode {
  const destination =
    job.addressLat === null
      ? job.addressText
      : [job.addressLat, job.addressLng].join();

  return (
    <ListRow
      icon={MapPin}
      title={job.addressText}
      subtitle="Get directions"
      trailing={<Icon glyph={Navigation} color="primary" size={22} />}
      onPress={() =>
        void Linking.openURL(
          DIRECTIONS_URL_PREFIX + encodeURIComponent(destination),
        )
      }
    />
  );
}
