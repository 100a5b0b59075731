import { PricesScreen } from "../../../features/prices/prices-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(PricesScreen);
