import { PaymentsScreen } from "../../features/payments/payments-screen";
import { requireOwner } from "../../features/shell/require-owner";

export default requireOwner(PaymentsScreen);
