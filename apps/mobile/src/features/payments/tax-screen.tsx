import { updateBusinessSchema } from "@doorstep/contract/businesses";
import { calculateTotals } from "@doorstep/domain/billing";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormNumberField } from "../../components/forms/form-number-field";
import { FormScreen } from "../../components/forms/form-screen";
import { useBusiness, useUpdateBusiness } from "../../platform/account";
import { Card } from "../../ui/card";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { TotalsSummary } from "./totals-summary";

const PPM_PER_PERCENT = 10_000;
const EXAMPLE_LINE_ITEMS = [{ qty: 1, unitCents: 20_000 }];

export function TaxScreen(): ReactNode {
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(updateBusinessSchema),
    defaultValues: { taxRatePpm: useBusiness().taxRatePpm },
  });
  const { data: draft } = updateBusinessSchema.safeParse(
    useWatch({ control: form.control }),
  );
  const taxRatePpm = draft?.taxRatePpm ?? 0;

  return (
    <FormScreen
      title="Tax"
      form={form}
      save={(body) => updateBusiness.mutateAsync({ body })}
    >
      <Text color="muted">
        Tax is added to each bill as one line, and your quotes say “plus tax”.
        Offers and jobs you already have keep their rate.
      </Text>
      <FormNumberField
        control={form.control}
        name="taxRatePpm"
        label="Tax rate (%)"
        hint="Leave it empty for no tax."
        scale={4}
        unitValue={PPM_PER_PERCENT}
        emptyValue={0}
      />
      {taxRatePpm > 0 && (
        <Section title="Example">
          <Card isFlush>
            <TotalsSummary
              totals={calculateTotals(EXAMPLE_LINE_ITEMS, taxRatePpm)}
              taxRatePpm={taxRatePpm}
            />
          </Card>
        </Section>
      )}
    </FormScreen>
  );
}
