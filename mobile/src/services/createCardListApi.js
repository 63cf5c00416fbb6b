import { MAX_CARDS_PER_REQUEST } from "@naqra/domain/limits";
import { chunk, sumBy } from "es-toolkit";
import { READ_CONFIG } from "../lib/createApiClient.js";
import { AppError } from "../lib/errors.js";

/** Each method sends a list of any length, calls `onProgress(sentCount)`, and is safe to repeat. */
export function createCardListApi(client) {
  async function postInChunks({ path, items, buildBody, onProgress, config, signal }) {
    const responses = [];
    for (const chunkItems of chunk(items, MAX_CARDS_PER_REQUEST)) {
      if (signal?.aborted) throw new AppError("request_cancelled");
      onProgress(responses.length * MAX_CARDS_PER_REQUEST);
      responses.push(await client.post(path, buildBody(chunkItems), config));
    }
    return responses;
  }

  return {
    /** Rejects before its next request once `signal` is aborted. */
    async compareCards(items, onProgress, signal) {
      const buildBody = (cards) => ({ cards });
      const responses = await postInChunks({
        path: "/cards/compare",
        config: READ_CONFIG,
        items,
        buildBody,
        onProgress,
        signal,
      });
      return {
        registeredCards: responses.flatMap(({ registeredCards }) => registeredCards),
        sameLabelCards: responses.flatMap(({ sameLabelCards }) => sameLabelCards),
      };
    },

    async importCards(items, onProgress) {
      await postInChunks({ path: "/cards", items, buildBody: (cards) => ({ cards }), onProgress });
    },

    async updateLabels(items, onProgress) {
      const buildBody = (cards) => ({ cards, updateLabels: true });
      await postInChunks({ path: "/cards", items, buildBody, onProgress });
    },

    /** Resolves with the number of cards that are deleted. */
    async deleteSpares(items, onProgress) {
      const buildBody = (cardIds) => ({ cardIds });
      const path = "/cards/delete-spares";
      const responses = await postInChunks({ path, items, buildBody, onProgress });
      return sumBy(responses, ({ deletedCount }) => deletedCount);
    },
  };
}
