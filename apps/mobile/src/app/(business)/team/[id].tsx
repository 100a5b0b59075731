import { requireOwner } from "../../../features/shell/require-owner";
import { MemberScreen } from "../../../features/team/member-screen";

export default requireOwner(MemberScreen);
