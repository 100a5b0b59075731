import { tradeListSchema } from "@doorstep/contract/fields";
import { TRADES } from "@doorstep/domain/catalog";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { FormMultiChipGroup } from "../../components/forms/form-chip-group";
import { FormScreen } from "../../components/forms/form-screen";
import { buildTradeOption } from "../../components/trades";
import { useBusiness, useUpdateBusiness } from "../../platform/account";
import type { BusinessFormProps } from "./onboarding-step";

const tradesFormSchema = z.object({ trades: tradeListSchema });

export function TradesScreen({ step }: BusinessFormProps): ReactNode {
  const updateBusiness = useUpdateBusiness();
  const form = useForm({
    resolver: zodResolver(tradesFormSchema),
    defaultValues: { trades: useBusiness().trades },
  });

  return (
    <FormScreen
      title="Trades"
      {...step}
      form={form}
      save={(body) => updateBusiness.mutateAsync({ body })}
    >
      {step?.intro}
      <FormMultiChipGroup
        control={form.control}
        name="trades"
        label="Your trades"
        hint="You get offers only in the trades that you choose."
        options={TRADES.map(buildTradeOption)}
      />
    </FormScreen>
  );
}
