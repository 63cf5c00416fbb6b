const BALANCE_PATTERN = /class="balance">\s*<bdi dir="ltr">([^<]+)</;
const MOVEMENT_PATTERN = /<b class="(?:credit|debit)" dir="ltr">([^<]+)</g;

const parseUnsignedMinor = (text) => Number(text.replace(/\D/g, ""));

/** Returns the balance and the unsigned movement amounts that a guest reads on the page. */
export function parseBalancePage(html) {
  const [, balanceText] = html.match(BALANCE_PATTERN);
  const sign = /[-−]/.test(balanceText) ? -1 : 1;
  return {
    balanceMinor: sign * parseUnsignedMinor(balanceText),
    movementAmounts: [...html.matchAll(MOVEMENT_PATTERN)].map(([, text]) =>
      parseUnsignedMinor(text),
    ),
  };
}
