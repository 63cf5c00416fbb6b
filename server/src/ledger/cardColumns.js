/** The columns of a card as the API and the ledger rules see it. */
export const CARD_COLUMNS = `
  id, venue_id, uid, uid_hash, label, status, balance_minor, valid_until,
  terms_answer, terms_lang, terms_at, replaced_by, version,
  promo_minor, deposit_minor, is_deposit_due, holder_name, hold_reason, returned_at,
  replaces_card_id`;
