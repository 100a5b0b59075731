import { ClientScreen } from "../../../features/clients/client-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(ClientScreen);
