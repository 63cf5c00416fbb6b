import { uniq } from "es-toolkit";

/** Derives what an import can do with a parsed CardList, from the server's comparison. */
export function planCardImport({ cards, duplicateLabels }, { registeredCards, sameLabelCards }) {
  const registeredCardsByUid = new Map(registeredCards.map((card) => [card.uid, card]));
  const newCards = [];
  const relabeledCards = [];
  for (const card of cards) {
    const registeredCard = registeredCardsByUid.get(card.uid);
    if (!registeredCard) newCards.push(card);
    else if (registeredCard.label !== card.label) relabeledCards.push(card);
  }
  // A card of the list gives up its old label in an update, so only other cards conflict.
  const otherCards = sameLabelCards.filter(({ uid }) => !registeredCardsByUid.has(uid));

  return {
    newCards,
    relabeledCards,
    firstOldLabel: registeredCardsByUid.get(relabeledCards[0]?.uid)?.label,
    registeredCount: registeredCards.length,
    unusedSpareIds: registeredCards.filter((card) => card.isUnusedSpare).map(({ id }) => id),
    duplicateLabels: uniq([...duplicateLabels, ...otherCards.map(({ label }) => label)]),
  };
}
