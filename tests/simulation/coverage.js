/** Returns a name for each result, movement and sync failure of a run, to show what it reached. */
export function listReachedCases({ ledger, submissions }) {
  const resultCases = submissions
    .filter(({ result }) => result)
    .map(({ result }) => `result ${result.errorCode ?? "success"}`);
  const movementCases = ledger.movements.flatMap((movement) => [
    `${movement.offline ? "queued" : "online"} ${movement.type}`,
    movement.isReceivedAfterClose && `late ${movement.type}`,
    movement.reason === "request_cancelled" && `cancel booked as ${movement.type}`,
    movement.reviewReason && `review ${movement.reviewReason}`,
  ]);
  const failureCases = ledger.syncFailures.map(({ operation }) => `ignored ${operation.type}`);
  return [...resultCases, ...movementCases.filter(Boolean), ...failureCases];
}
