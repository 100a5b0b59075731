import { TRADES, type Trade } from "@doorstep/domain/catalog";
import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { FormMultiChipGroup } from "../../components/forms/form-chip-group";
import type { FormFieldProps } from "../../components/forms/form-text-field";
import { buildTradeOption } from "../../components/trades";
import { useBusiness } from "../../platform/account";

/** Offers the business's trades, and any `savedTrades` that the business has since dropped. */
export function TradesField<Values extends FieldValues, Output>({
  savedTrades = [],
  ...field
}: FormFieldProps<Values, Output> & { savedTrades?: Trade[] }): ReactNode {
  const business = useBusiness();
  const trades = TRADES.filter(
    (trade) => business.trades.includes(trade) || savedTrades.includes(trade),
  );

  return (
    <FormMultiChipGroup
      {...field}
      label="Trades"
      hint="They can be assigned jobs in these trades."
      options={trades.map(buildTradeOption)}
    />
  );
}
