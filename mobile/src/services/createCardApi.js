export function createCardApi(client) {
  return {
    lookUpCard: (uid) => client.get(`/cards/${uid}`),
    searchCards: (params) => client.get("/cards", { params }),
    registerCards: (cards) => client.post("/cards", { cards }),
    updateCard: (cardId, changes) => client.patch(`/cards/${cardId}`, changes),
    recordTermsAnswer: (cardId, answer) => client.post(`/cards/${cardId}/terms`, answer),
    replaceCard: (cardId, newUid) => client.post(`/cards/${cardId}/replace`, { newUid }),
    getBalanceLink: (cardId) => client.post(`/cards/${cardId}/balance-link`, {}),
  };
}
