export const DEMO_EMAILS = { market: "market@example.com", night: "club@example.com" };
export const DEMO_PASSWORD = "naqra-demo-password";

/** The PINs of the first and second staff member of each stand, the entrance and the managers. */
export const DEMO_PINS = { first: "123456", second: "654321" };

/** Both venues register these UIDs, so a card is in the same state at either venue. */
export const DEMO_CARDS = {
  highBalance: { uid: "04A1C35E2B7180", label: "0001", title: "High balance" },
  lowBalance: { uid: "04A2D46F3C8280", label: "0002", title: "Low balance" },
  zeroBalance: { uid: "04A3E5704D9380", label: "0003", title: "Zero balance" },
  negativeBalance: { uid: "04A4F6815EA480", label: "0004", title: "Negative" },
  spare: { uid: "04A507926FB580", label: "0005", title: "Spare" },
  secondSpare: { uid: "04A618A370C680", label: "0006", title: "Second spare" },
  declined: { uid: "04A729B481D780", label: "0007", title: "Declined" },
  expired: { uid: "04A83AC592E880", label: "0008", title: "Expired" },
  onHold: { uid: "04A94BD6A3F980", label: "0009", title: "On hold" },
  replaced: { uid: "04AA5CE7B40A80", label: "0010", title: "Replaced" },
  replacement: { uid: "04AB6DF8C51B80", label: "0011", title: "Replacement" },
  freeCredit: { uid: "04AC7E09D62C80", label: "0012", title: "Free credit" },
};

/** Returns cards with consecutive labels, and 7-byte UIDs derived from the labels. */
export function buildCardBatch({ firstNumber, cardCount }) {
  return Array.from({ length: cardCount }, (_, index) => {
    const cardNumber = firstNumber + index;
    const serialHex = (cardNumber * 7919).toString(16).toUpperCase().padStart(6, "0");
    return { uid: `04C7D9${serialHex}81`, label: String(cardNumber).padStart(4, "0") };
  });
}

/** Cards that neither venue has registered. */
export const SUPPLIER_CARDS = buildCardBatch({ firstNumber: 1001, cardCount: 200 });

export const SUPPLIER_CARD_LIST = {
  name: "supplier-cards.csv",
  text: ["Number,Chip UID", ...SUPPLIER_CARDS.map(({ label, uid }) => `${label},${uid}`)].join(
    "\n",
  ),
};
