import { useQueryClient } from "@tanstack/react-query";
import { useApi, type Schemas } from "../../platform/runtime";

export interface BillProps {
  job: Schemas["Job"];
  bill: Schemas["Bill"];
}

export function useBill(jobId: string) {
  return useApi().useQuery("get", "/v1/jobs/{id}/bill", {
    params: { path: { id: jobId } },
  });
}

/** Returns an `onSuccess` handler that shows the bill from a write's response without waiting for a refetch. */
export function useSetBill(): (bill: { jobId: string }) => void {
  const api = useApi();
  const queryClient = useQueryClient();

  return (bill) => {
    const { queryKey } = api.queryOptions("get", "/v1/jobs/{id}/bill", {
      params: { path: { id: bill.jobId } },
    });
    queryClient.setQueryData(queryKey, bill);
  };
}
