import { canStaffRefund } from "@naqra/domain/ledger/permission";
import { useSignedInStaff } from "./useSignedInStaff.js";

export function useCanRefund() {
  return canStaffRefund(useSignedInStaff());
}
