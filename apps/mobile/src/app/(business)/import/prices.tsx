import { ImportPricesScreen } from "../../../features/csv/import-prices-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(ImportPricesScreen);
