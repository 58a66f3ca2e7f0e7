/** Most of a frame at 60 Hz: Android runs timers once a frame, so a shorter slice would idle. */
const TIME_SLICE_MS = 12;

let sliceStartMs = 0;

/** Lets the event loop run if rendering has held the thread for a time slice. */
export async function yieldWhenSliceExpires(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
