import { MAX_RADIUS_KM, MIN_RADIUS_KM, type Point } from "@doorstep/domain/geo";
import type { ReactNode } from "react";
import { FormScreen } from "../../components/forms/form-screen";
import { FormTextField } from "../../components/forms/form-text-field";
import { useNumberFormat } from "../../platform/format/use-format";
import { Column } from "../../ui/layout";
import { Stepper } from "../../ui/stepper";
import { LocateButton } from "./locate-button";
import type { BusinessFormProps } from "./onboarding-step";
import { ServiceAreaCard } from "./service-area-card";
import { TimeZoneField } from "./time-zone-field";
import { useServiceAreaForm } from "./use-service-area-form";

const RADIUS_STEP_KM = 5;

export function ServiceAreaScreen({ step }: BusinessFormProps): ReactNode {
  const { formatDistance } = useNumberFormat();
  const { form, save, radiusKm, placeName, timeZone } = useServiceAreaForm();

  function formatRadius(distanceKm: number): string {
    const localText = formatDistance(distanceKm);
    const metricText = `${distanceKm} km`;

    return localText === metricText
      ? localText
      : `${localText} (${metricText})`;
  }

  function setDevicePoint(point: Point): void {
    form.resetField("postcode");
    form.setValue("devicePoint", point, { shouldDirty: true });
  }

  return (
    <FormScreen title="Service area" {...step} form={form} save={save}>
      {step?.intro}
      <Column gap="lg">
        <LocateButton onLocated={setDevicePoint} />
        <FormTextField
          control={form.control}
          name="postcode"
          label="ZIP or postcode"
          autoCapitalize="characters"
          autoComplete="postal-code"
          autoCorrect={false}
        />
        <ServiceAreaCard placeName={placeName} radiusKm={radiusKm} />
        <Stepper
          label="Radius"
          value={radiusKm}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          step={RADIUS_STEP_KM}
          formatValue={formatRadius}
          onChange={(value) =>
            form.setValue("radiusKm", value, { shouldDirty: true })
          }
        />
        {!step && (
          <TimeZoneField
            timeZone={timeZone}
            onChange={(value) =>
              form.setValue("timeZone", value, { shouldDirty: true })
            }
          />
        )}
      </Column>
    </FormScreen>
  );
}
