import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface FileSharer {
  /** Offers `file` through the system share sheet. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the cached copies of shared files. */
  deleteSharedFiles(): void;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, "shared-files");
}

export const nativeFileSharer: FileSharer = {
  // The file outlives the call: on Android the receiving app reads it after shareAsync resolves.
  async shareFile({ name, mimeType, content }) {
    const file = new File(getShareDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getShareDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
