/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

let sliceStartMs = 0;

/** Lets the event loop run if rendering has held the thread for a time slice. */
export async function yieldWhenSliceExpires(): Promise<void> {
  if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStartMs = performance.now();
}
