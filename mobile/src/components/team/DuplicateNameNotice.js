import { toSearchKey } from "@naqra/domain/text";
import { useWatch } from "react-hook-form";
import { useStaff } from "../../hooks/queries/staff.js";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import Notice from "../ui/Notice.js";

/** Warns when the form's field `name` holds the name of a staff member other than `staffId`. */
export default function DuplicateNameNotice({ control, name = "name", staffId }) {
  const { t } = useLocale();
  const { formatStandName } = useFormatters();
  const searchKey = toSearchKey(useWatch({ control, name }));
  const staffMember = useStaff().data?.find(
    (other) => other.id !== staffId && toSearchKey(other.name) === searchKey,
  );
  if (!staffMember) return null;
  const stand = formatStandName(staffMember.standName) ?? t("deviceRoles.manager");
  return <Notice tone="warning" message={t("staff.duplicateName", { stand })} />;
}
