import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { nativeFileSharer } from "./file-sharer";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const EXPORT_FILE = { name: "dearday.json", mimeType: "application/json", content: '["Zoë"]' };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

it("shares the file under its name and MIME type", async () => {
  await nativeFileSharer.shareFile(EXPORT_FILE);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/dearday\.json$/), {
    mimeType: "application/json",
  });
});

it("keeps the content readable after the share sheet closes", async () => {
  await nativeFileSharer.shareFile(EXPORT_FILE);

  expect(await getLastSharedFile().text()).toBe(EXPORT_FILE.content);
});

it("replaces an earlier file of the same name", async () => {
  await nativeFileSharer.shareFile(EXPORT_FILE);

  await nativeFileSharer.shareFile({ ...EXPORT_FILE, content: "[]" });

  expect(await getLastSharedFile().text()).toBe("[]");
});

it("deletes shared files", async () => {
  await nativeFileSharer.shareFile(EXPORT_FILE);

  nativeFileSharer.deleteSharedFiles();

  expect(getLastSharedFile().exists).toBe(false);
});

it("does not throw when there are no files to delete", () => {
  nativeFileSharer.deleteSharedFiles();

  expect(() => nativeFileSharer.deleteSharedFiles()).not.toThrow();
});
