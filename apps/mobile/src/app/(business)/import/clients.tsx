import { ImportClientsScreen } from "../../../features/csv/import-clients-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(ImportClientsScreen);
