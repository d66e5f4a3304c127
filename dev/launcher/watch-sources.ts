import { type FSWatcher, readdirSync, watch } from "node:fs";
import path from "node:path";

const DEBOUNCE_MS = 200;
// Hidden files, editor backups and Go tests do not affect the binary.
const IGNORED_FILE_PATTERN = /^\.|~$|_test\.go$/;

function listDirectories(rootDirectory: string): string[] {
  const subdirectories = readdirSync(rootDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return [rootDirectory, ...subdirectories];
}

/**
 * Calls `onChange` after edits below `rootDirectory`, one call at a time, and prints its failures.
 * Returns a function that stops watching and waits for a running call.
 */
export function watchSources(
  rootDirectory: string,
  onChange: () => Promise<void>,
): () => Promise<void> {
  let watchers: FSWatcher[] = [];
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let lastCall = Promise.resolve();

  // On Linux, Node 20's `recursive` option loses a file once an editor replaces it by renaming.
  function replaceWatchers(directories: string[]): void {
    for (const watcher of watchers) {
      watcher.close();
    }
    watchers = directories.map((directory) =>
      watch(directory, (_eventType, fileName) => handleChange(fileName ?? "")),
    );
  }

  function handleChange(fileName: string): void {
    if (IGNORED_FILE_PATTERN.test(fileName)) {
      return;
    }
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(() => {
      replaceWatchers(listDirectories(rootDirectory));
      lastCall = lastCall.then(onChange).catch((error: Error) => console.error(error.message));
    }, DEBOUNCE_MS);
  }

  replaceWatchers(listDirectories(rootDirectory));
  return () => {
    clearTimeout(debounceTimer);
    replaceWatchers([]);
    return lastCall;
  };
}
