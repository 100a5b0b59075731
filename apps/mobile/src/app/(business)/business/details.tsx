import { DetailsScreen } from "../../../features/business/details-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(DetailsScreen);
