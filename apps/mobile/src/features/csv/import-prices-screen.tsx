import {
  getJobTypeLabel,
  listJobTypes,
  type JobType,
  type Trade,
} from "@doorstep/domain/catalog";
import type { ReactNode } from "react";
import { buildTradeOption } from "../../components/trades";
import { useBusiness } from "../../platform/account";
import { useMoneyFormat } from "../../platform/format/use-format";
import { useRuntime, type Schemas } from "../../platform/runtime";
import { ListRow } from "../../ui/list-row";
import { PRICE_UNIT_LABELS, getPriceItemName } from "../prices/price-labels";
import { ChoiceRow } from "./choice-row";
import { ImportScreen } from "./import-screen";
import { useCsvImport, type ImportQuery } from "./use-csv-import";

interface PriceQuery extends ImportQuery {
  trade: Trade;
  jobType: JobType;
}

type PricePreview = Schemas["PriceImportPreview"];

function ExampleRow({
  item,
}: {
  item: PricePreview["examples"][number];
}): ReactNode {
  const { formatMoney, formatMoneyRange } = useMoneyFormat();
  const details = [
    `${formatMoneyRange(item.minCents, item.maxCents)} ${PRICE_UNIT_LABELS[item.unit]}`,
    item.calloutFeeCents > 0 && `${formatMoney(item.calloutFeeCents)} callout`,
    item.name !== null && getJobTypeLabel(item.jobType),
    !item.active && "Off",
  ];

  return (
    <ListRow
      title={getPriceItemName(item)}
      subtitle={details.filter(Boolean).join(" · ")}
    />
  );
}

export function ImportPricesScreen(): ReactNode {
  const { http } = useRuntime();
  const { trades } = useBusiness();
  const csvImport = useCsvImport<PriceQuery, PricePreview>({
    initialQuery: {
      trade: trades[0] ?? "general_contracting",
      jobType: "other",
    },
    postPreview: (request) => http.POST("/v1/imports/prices/preview", request),
    postImport: (request) => http.POST("/v1/imports/prices", request),
  });
  const { draft, changeQuery } = csvImport;

  return (
    <ImportScreen
      kind="prices"
      csvImport={csvImport}
      optionRows={
        draft && [
          <ChoiceRow
            key="trade"
            title="Trade"
            question="Which trade are these prices for?"
            options={trades.map(buildTradeOption)}
            value={draft.query.trade}
            onChange={(trade) => changeQuery({ trade, jobType: "other" })}
          />,
          <ChoiceRow
            key="jobType"
            title="Job type"
            subtitle={
              draft.query.jobType === "other"
                ? "For bills only, never in a quote"
                : "These prices add up in its quotes"
            }
            question="For rows that don't name one"
            options={listJobTypes(draft.query.trade).map((value) => ({
              value,
              label: getJobTypeLabel(value),
            }))}
            value={draft.query.jobType}
            onChange={(jobType) => changeQuery({ jobType })}
          />,
        ]
      }
      exampleRows={draft?.preview.examples.map((item, index) => (
        <ExampleRow key={index} item={item} />
      ))}
    />
  );
}
