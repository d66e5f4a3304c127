type Cleanup = () => Promise<void> | void;

export interface CleanupStack {
  addCleanup(cleanup: Cleanup): void;
  /** Runs the cleanups in reverse order of registration, each once. */
  runCleanups(): Promise<void>;
}

export function createCleanupStack(): CleanupStack {
  const cleanups: Cleanup[] = [];
  return {
    addCleanup: (cleanup) => {
      cleanups.unshift(cleanup);
    },
    runCleanups: async () => {
      for (const cleanup of cleanups.splice(0)) {
        await cleanup();
      }
    },
  };
}
