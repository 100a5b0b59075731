import { ClientsScreen } from "../../../features/clients/clients-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(ClientsScreen);
