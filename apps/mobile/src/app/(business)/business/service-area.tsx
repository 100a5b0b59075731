import { ServiceAreaScreen } from "../../../features/business/service-area-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(ServiceAreaScreen);
