import { parseCardList } from "@naqra/domain/cardList";
import { useEffect, useRef, useState } from "react";
import { planCardImport } from "../../utils/cardImportPlan.js";
import { useAction } from "../useAction.js";
import { useRuntime } from "../useRuntime.js";
import { queryKeys } from "./queryKeys.js";

/**
 * Takes the options of `parseCardList` and resolves with `{ cardList, plan }`. `plan` is null for a
 * list with errors. `progress` is `{ stage, fraction }`, with stage `parsing` or `comparing`.
 * Unmounting cancels both stages.
 */
export function useCardListPreview() {
  const { cardListApi } = useRuntime().services;
  const [progress, setProgress] = useState({ stage: "parsing", fraction: 0 });
  const abortControllerRef = useRef(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function loadPreview(options) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (fraction) => setProgress({ stage: "parsing", fraction });
    onProgress(0);
    const cardList = await parseCardList({ ...options, onProgress, signal });
    if (cardList.errors.length > 0) return { cardList, plan: null };

    const comparison = await cardListApi.compareCards(
      cardList.cards,
      (sentCount) =>
        setProgress({ stage: "comparing", fraction: sentCount / cardList.cards.length }),
      signal,
    );
    return { cardList, plan: planCardImport(cardList, comparison) };
  }

  return { ...useAction(loadPreview, { isErrorInline: true, allowsBack: true }), progress };
}

/** Takes `{ methodName, items }`: one of cardListApi's writes, and its cards or card ids. */
export function useCardListWrite() {
  const { cardListApi } = useRuntime().services;
  const [sentCount, setSentCount] = useState(0);
  const action = useAction(
    ({ methodName, items }) => cardListApi[methodName](items, setSentCount),
    {
      invalidates: [queryKeys.cards, queryKeys.dashboard, queryKeys.activity],
      isErrorInline: true,
    },
  );
  return { ...action, sentCount };
}
