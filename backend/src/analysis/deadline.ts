/**
 * Runs `work` with a signal that also aborts after `ms`. It keeps its own timer because Node 20 may
 * garbage-collect an AbortSignal.timeout that only AbortSignal.any refers to, and then it never fires.
 */
export async function withDeadline<Result>(
  ms: number,
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ms);
  try {
    return await work(AbortSignal.any([signal, deadline.signal]));
  } finally {
    clearTimeout(timer);
  }
}
