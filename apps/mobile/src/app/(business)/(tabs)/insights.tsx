import { InsightsScreen } from "../../../features/insights/insights-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(InsightsScreen);
