import CreditCardIcon from "lucide-react-native/icons/credit-card";
import { useFormatters } from "../../hooks/useFormatters.js";
import { useLocale } from "../../hooks/useLocale.js";
import { isolateText } from "../../utils/language.js";
import SelectField from "../fields/SelectField.js";
import ListRow from "../lists/ListRow.js";
import Notice from "../ui/Notice.js";
import Panel from "../ui/Panel.js";
import LineList from "./LineList.js";
import RegisteredCards from "./RegisteredCards.js";

const PREVIEW_CARD_COUNT = 3;
const EXAMPLE_LABEL_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 24;

function truncateExample(text) {
  return text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
}

export default function CardListPreview({
  cardList,
  plan,
  onLabelColumnChange,
  onUpdateLabels,
  onDeleteSpares,
}) {
  const { t, language } = useLocale();
  const { joinParts } = useFormatters();
  const { cards, errors, skippedRows, labelColumns, labelColumnIndex, sheetName } = cardList;
  const columnOptions = labelColumns.map(({ columnIndex, example }) => ({
    value: columnIndex,
    label: t("cardImport.column", { number: columnIndex + 1, example: truncateExample(example) }),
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
      {Boolean(sheetName) && <Notice message={t("cardImport.oneSheet", { name: sheetName })} />}
      {errors.length > 0 && (
        <>
          <Notice tone="danger" message={t("cardImport.damagedRows", { total: errors.length })} />
          <LineList lines={errors} describeLine={({ code }) => t(`cardImport.errors.${code}`)} />
        </>
      )}
      {plan?.duplicateLabels.length > 0 && (
        <Notice
          tone="warning"
          message={t("cardImport.duplicateLabels", {
            total: plan.duplicateLabels.length,
            examples: joinParts(...plan.duplicateLabels.slice(0, EXAMPLE_LABEL_COUNT)),
          })}
        />
      )}
      {plan?.registeredCount > 0 && (
        <RegisteredCards
          plan={plan}
          onUpdateLabels={onUpdateLabels}
          onDeleteSpares={onDeleteSpares}
        />
      )}
      {cards.length > 0 && (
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
      {skippedRows.length > 0 && (
        <LineList
          title={t("cardImport.skippedLines", { total: skippedRows.length })}
          lines={skippedRows}
          describeLine={({ cells }) => joinParts(...cells)}
          descriptionLineCount={2}
        />
      )}
    </>
  );
}
