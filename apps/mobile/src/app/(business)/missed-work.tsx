import { MissedWorkScreen } from "../../features/insights/missed-work-screen";
import { requireOwner } from "../../features/shell/require-owner";

export default requireOwner(MissedWorkScreen);
