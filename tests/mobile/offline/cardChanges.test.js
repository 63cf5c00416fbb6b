import { createFakeFileStorage } from "../../../dev/fakes/createFakeFileStorage.js";
import { RequestError } from "../../../mobile/src/lib/errors.js";
import { openCardChanges } from "../../../mobile/src/offline/openCardChanges.js";

const CARD = { id: "card-id", uid: "04A1B2C3" };
const RETURN = { id: "change-id", type: "return", card: CARD };
const STATE = {
  pendingSubmission: { getResult: () => null, removeUndoableOperations() {} },
  connectivity: { isOffline: () => false },
};

let fileStorage, returnCard;

function openChanges(state = STATE) {
  return openCardChanges(state, { fileStorage, cardApi: { returnCard }, onChange() {} });
}

beforeEach(() => {
  fileStorage = createFakeFileStorage(new Map());
  returnCard = jest.fn().mockRejectedValue(new RequestError("no_connection"));
});

test("sends nothing when the change cannot be saved", async () => {
  const cardChanges = openChanges();
  fileStorage.setDiskFull(true);

  await expect(cardChanges.submitChange(RETURN)).rejects.toMatchObject({ code: "storage_failed" });
  expect(returnCard).not.toHaveBeenCalled();
});

test("refuses a change with a local error while the device is offline", async () => {
  const cardChanges = openChanges({ ...STATE, connectivity: { isOffline: () => true } });

  const submission = cardChanges.submitChange(RETURN);

  await expect(submission).rejects.toMatchObject({ name: "AppError", code: "no_connection" });
});

test("keeps a change without an outcome when it is dismissed", async () => {
  const cardChanges = openChanges();
  await cardChanges.submitChange(RETURN);

  cardChanges.dismissChange(RETURN.id);

  expect(openChanges().listChanges()).toMatchObject([{ ...RETURN, outcome: null }]);
});

test.each([
  ["card_not_empty", CARD, { errorCode: "card_not_empty", card: null }],
  ["staff_disabled", null, null],
])("records the outcome of a retry that is refused with %s", async (code, card, outcome) => {
  const cardChanges = openChanges();
  await cardChanges.submitChange(RETURN);
  returnCard.mockRejectedValue(new RequestError(code, { isRefusal: true, card }));

  await cardChanges.retryChanges();

  expect(cardChanges.listChanges()).toEqual([{ ...RETURN, outcome }]);
});
