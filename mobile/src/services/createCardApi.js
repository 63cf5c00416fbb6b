import { READ_CONFIG } from "../lib/createApiClient.js";

export function createCardApi(client) {
  return {
    lookUpCard: (uid, cardId) => client.get(`/cards/${uid}`, { params: { cardId } }),
    getCardCounts: () => client.get("/card-counts"),
    searchCards: (params) => client.get("/cards", { params }),
    registerCards: (cards) => client.post("/cards", { cards }),
    updateCard: (cardId, changes) => client.patch(`/cards/${cardId}`, changes),
    recordTermsAnswer: (cardId, answer) => client.post(`/cards/${cardId}/terms`, answer),
    replaceCard: (cardId, newUid) => client.post(`/cards/${cardId}/replace`, { newUid }),
    returnCard: (cardId) => client.post(`/cards/${cardId}/return`, {}),
    deleteCard: (cardId) => client.delete(`/cards/${cardId}`),
    getBalanceLink: (cardId) => client.post(`/cards/${cardId}/balance-link`, {}, READ_CONFIG),
  };
}
