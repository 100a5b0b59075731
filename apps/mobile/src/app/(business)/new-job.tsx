import { NewJobScreen } from "../../features/own-jobs/new-job-screen";
import { requireOwner } from "../../features/shell/require-owner";

export default requireOwner(NewJobScreen);
