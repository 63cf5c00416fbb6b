import { noop } from "es-toolkit";
import { createWriteOffApi } from "../../../mobile/src/services/createWriteOffApi.js";

const WRITE_OFF = { id: "write-off-1", before: "2027-02-07" };

let client;

beforeEach(() => {
  let remainingCardCount = 4500;
  client = {
    post: jest.fn(async (_path, { maxCardCount }) => {
      remainingCardCount = Math.max(remainingCardCount - maxCardCount, 0);
      return { remainingCardCount };
    }),
  };
});

test("sends one id in every request of a write-off", async () => {
  await createWriteOffApi(client).runWriteOff(WRITE_OFF, noop);

  expect(client.post.mock.calls.map(([, { id }]) => id)).toEqual(Array(3).fill(WRITE_OFF.id));
});

test("reports each response until no card remains", async () => {
  const remainingCounts = [];

  await createWriteOffApi(client).runWriteOff(WRITE_OFF, ({ remainingCardCount }) =>
    remainingCounts.push(remainingCardCount),
  );

  expect(remainingCounts).toEqual([2500, 500, 0]);
});

test("rejects when a later request fails", async () => {
  const error = new Error("Simulated timeout");
  client.post.mockResolvedValueOnce({ remainingCardCount: 2500 }).mockRejectedValueOnce(error);

  await expect(createWriteOffApi(client).runWriteOff(WRITE_OFF, noop)).rejects.toBe(error);
});
