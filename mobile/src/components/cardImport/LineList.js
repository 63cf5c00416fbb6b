import { useLocale } from "../../hooks/useLocale.js";
import ListRow from "../lists/ListRow.js";
import Panel from "../ui/Panel.js";

const LISTED_LINE_COUNT = 20;

/** Lists the first of a file's `lines`, each with its `lineNumber` and `describeLine(line)`. */
export default function LineList({ title, lines, describeLine, descriptionLineCount }) {
  const { t } = useLocale();
  const unlistedCount = lines.length - LISTED_LINE_COUNT;
  return (
    <Panel title={title} hasRows>
      {lines.slice(0, LISTED_LINE_COUNT).map((line) => (
        <ListRow
          key={line.lineNumber}
          title={t("cardImport.line", { number: line.lineNumber })}
          subtitle={describeLine(line)}
          subtitleLineCount={descriptionLineCount}
        />
      ))}
      {unlistedCount > 0 && <ListRow title={t("cardImport.moreLines", { total: unlistedCount })} />}
    </Panel>
  );
}
