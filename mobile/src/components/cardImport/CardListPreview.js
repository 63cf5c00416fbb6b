import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import ListRow from "../ui/ListRow.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import SelectField from "../ui/SelectField.js";

const PREVIEW_CARD_COUNT = 4;
const LISTED_ERROR_COUNT = 20;

export default function CardListPreview({
  cards,
  errors,
  labelColumns,
  labelColumnIndex,
  onLabelColumnChange,
}) {
  const { t, language } = useLocale();
  const columnOptions = labelColumns.map(({ columnIndex, example }) => ({
    value: columnIndex,
    label: t("cardImport.column", { number: columnIndex + 1, example }),
  }));

  return (
    <>
      {labelColumns.length > 0 && (
        <SelectField
          label={t("cardImport.labelColumn")}
          options={[...columnOptions, { value: null, label: t("cardImport.noLabel") }]}
          value={labelColumnIndex}
          onChange={onLabelColumnChange}
        />
      )}
      {errors.length > 0 ? (
        <>
          <Notice tone="danger" message={t("cardImport.damagedRows", { total: errors.length })} />
          <Panel hasRows>
            {errors.slice(0, LISTED_ERROR_COUNT).map(({ lineNumber, code }) => (
              <ListRow
                key={lineNumber}
                title={t("cardImport.line", { number: lineNumber })}
                subtitle={t(`cardImport.errors.${code}`)}
              />
            ))}
          </Panel>
        </>
      ) : (
        <Panel title={t("cardImport.preview")} hasRows>
          {cards.slice(0, PREVIEW_CARD_COUNT).map(({ uid, label }) => (
            <ListRow
              key={uid}
              icon={CreditCardIcon}
              tone="neutral"
              title={label ?? t("cardImport.noLabel")}
              subtitle={isolateText(uid, language)}
            />
          ))}
        </Panel>
      )}
    </>
  );
}
