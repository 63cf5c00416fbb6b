import { MAX_CARDS_PER_REQUEST } from "@naqra/domain/limits";
import { noop, range } from "es-toolkit";
import { createCardListApi } from "../../../mobile/src/services/createCardListApi.js";

const CARD_IDS = range(MAX_CARDS_PER_REQUEST + 1).map(String);

const cardListApi = createCardListApi({
  post: async (_path, { cardIds }) => ({ deletedCount: cardIds.length }),
});

test("sums the counts of a list that needs two requests", async () => {
  expect(await cardListApi.deleteSpares(CARD_IDS, noop)).toBe(CARD_IDS.length);
});

test("reports the number of sent items before each request", async () => {
  const onProgress = jest.fn();

  await cardListApi.deleteSpares(CARD_IDS, onProgress);

  expect(onProgress.mock.calls).toEqual([[0], [MAX_CARDS_PER_REQUEST]]);
});

test("compareCards sends no further request once its signal is aborted", async () => {
  const abortController = new AbortController();
  const post = jest.fn(async () => abortController.abort());

  const comparison = createCardListApi({ post }).compareCards(
    CARD_IDS,
    noop,
    abortController.signal,
  );

  await expect(comparison).rejects.toMatchObject({ code: "request_cancelled" });
  expect(post).toHaveBeenCalledTimes(1);
});
