export interface Routine {
  /** Resolves once a turn that began after this call has ended. */
  run(): Promise<void>;
  /** Asks the turn under way to wind up, and resolves when it has. */
  stop(): Promise<void>;
}

/**
 * Gives `task` a turn now, at each interval and on request, one turn at a time.
 * The task deals with its own errors.
 */
export function repeat(
  task: (stopping: AbortSignal) => Promise<void>,
  intervalMs: number,
): Routine {
  const stopper = new AbortController();
  let latest = Promise.resolve();
  let isQueued = false;

  async function takeTurn(): Promise<void> {
    isQueued = false;
    if (!stopper.signal.aborted) {
      await task(stopper.signal);
    }
  }

  function run(): Promise<void> {
    if (!isQueued) {
      isQueued = true;
      latest = latest.then(takeTurn);
    }
    return latest;
  }

  const timer = setInterval(run, intervalMs);
  void run();
  return {
    run,
    stop() {
      clearInterval(timer);
      stopper.abort();
      return latest;
    },
  };
}
