import { requireOwner } from "../../../features/shell/require-owner";
import { TeamScreen } from "../../../features/team/team-screen";

export default requireOwner(TeamScreen);
