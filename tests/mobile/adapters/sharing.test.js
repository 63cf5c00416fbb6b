import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { createSharing } from "../../../mobile/src/adapters/createSharing.js";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

function shareBytes(fileName, byteValues) {
  const bytes = Uint8Array.from(byteValues);
  return createSharing().shareFile({ fileName, mediaType: "text/csv", bytes });
}

test("shareFile writes the bytes unchanged", async () => {
  await shareBytes("report.csv", [0xef, 0xbb, 0xbf, 0x00, 0xff]);

  expect([...new File(Paths.cache, "report.csv").bytesSync()]).toEqual([
    0xef, 0xbb, 0xbf, 0x00, 0xff,
  ]);
});

test("shareFile replaces a longer file of the same name", async () => {
  await shareBytes("report.csv", [1, 2, 3]);

  await shareBytes("report.csv", [4]);

  expect([...new File(Paths.cache, "report.csv").bytesSync()]).toEqual([4]);
});

test("shareFile shares the cached file under its Arabic name, with its media type", async () => {
  await shareBytes("كشك.csv", [1]);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(decodeURIComponent(uri)).toBe(`${Paths.cache.uri}كشك.csv`);
  expect(options).toEqual({ mimeType: "text/csv" });
});

test("shareFile shares nothing when the write fails", async () => {
  shareAsync.mockClear();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("ENOSPC");
  });

  await expect(shareBytes("report.csv", [1])).rejects.toMatchObject({ code: "storage_failed" });
  expect(shareAsync).not.toHaveBeenCalled();
});

test("shareText passes the text to the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await createSharing().shareText("ABCD-1234");

  expect(Share.share).toHaveBeenCalledWith({ message: "ABCD-1234" });
});
