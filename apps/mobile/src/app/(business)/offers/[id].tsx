import { OfferScreen } from "../../../features/offers/offer-screen";
import { requireOwner } from "../../../features/shell/require-owner";

export default requireOwner(OfferScreen);
