import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createSharing } from "../../../mobile/src/adapters/createSharing.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

test.each([0, 1, 2])("shareCsv writes one BOM when the text has %i", async (bomCount) => {
  const text = "\uFEFF".repeat(bomCount) + "كشك,3.500";

  await createSharing().shareCsv({ fileName: "report.csv", text });

  const bytes = new File(Paths.cache, "report.csv").bytesSync();
  expect(Buffer.from(bytes).toString()).toBe("\uFEFFكشك,3.500");
});

test("shareCsv shares the cached file as text/csv", async () => {
  await createSharing().shareCsv({ fileName: "report.csv", text: "time,stand" });

  expect(shareAsync).toHaveBeenLastCalledWith(
    new File(Paths.cache, "report.csv").uri,
    expect.objectContaining({ mimeType: "text/csv" }),
  );
});

test("shareText passes the text to the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await createSharing().shareText("ABCD-1234");

  expect(Share.share).toHaveBeenCalledWith({ message: "ABCD-1234" });
});
