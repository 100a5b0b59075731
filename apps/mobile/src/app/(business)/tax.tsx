import { TaxScreen } from "../../features/payments/tax-screen";
import { requireOwner } from "../../features/shell/require-owner";

export default requireOwner(TaxScreen);
