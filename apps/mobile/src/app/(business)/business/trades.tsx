import { TradesScreen } from "../../../features/business/trades-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(TradesScreen);
