import { brandColorInputSchema } from "@doorstep/contract/profiles";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { useBusiness, useUpdateBusiness } from "../../platform/account";
import { BrandCard } from "./brand-card";
import { ColorSwatches } from "./color-swatches";

export function BrandColorSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const business = useBusiness();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(brandColorInputSchema),
    defaultValues: { brandColor: business.brandColor },
  });
  const brandColor = useWatch({ control: form.control, name: "brandColor" });
  const validInput = brandColorInputSchema.safeParse({ brandColor }).data;

  return (
    <FormSheet
      title="Brand color"
      form={form}
      save={(body) => updateBusiness.mutateAsync({ body })}
      onClose={onClose}
    >
      <BrandCard brand={{ ...business, ...validInput, coverUrl: null }} />
      <ColorSwatches
        value={brandColor}
        onChange={(color) =>
          form.setValue("brandColor", color, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
      <FormTextField
        control={form.control}
        name="brandColor"
        label="Color code"
        hint="Any color works. Text on your page adjusts to stay readable."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
