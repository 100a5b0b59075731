import type { Point } from "@doorstep/domain/geo";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { locateDevice } from "./locate-device";

const FAILURE_TITLES = {
  denied: "Location access is off",
  unavailable: "Your phone couldn't find its location",
};

export function LocateButton({
  onLocated,
}: {
  onLocated: (point: Point) => void;
}): ReactNode {
  const location = useMutation({
    mutationFn: locateDevice,
    onSuccess(result) {
      if (result.state === "located") onLocated(result.point);
    },
  });

  return (
    <>
      <Button
        label="Use my location"
        variant="secondary"
        icon={LocateFixed}
        isBusy={location.isPending}
        onPress={() => location.mutate()}
      />
      {location.data && location.data.state !== "located" && (
        <Notice
          tone="warning"
          title={FAILURE_TITLES[location.data.state]}
          message="Type your postcode instead. It works just as well."
        />
      )}
    </>
  );
}
