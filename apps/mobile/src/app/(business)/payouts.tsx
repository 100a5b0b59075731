import { PayoutsScreen } from "../../features/payouts/payouts-screen";
import { requireOwner } from "../../features/shell/require-owner";

export default requireOwner(PayoutsScreen);
