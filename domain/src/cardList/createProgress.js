import { delay } from "es-toolkit";
import { CardListError } from "./errors.js";

const TIME_SLICE_MS = 50;
const ROWS_PER_CHUNK = 200;

/**
 * Tracks a long task. Once per time slice, `report(fraction)` calls `onProgress` and yields to the
 * event loop, so that the app can render. `createStage(start, end)` tracks a part of the task. Once
 * `signal` is aborted, the next report that yields rejects.
 */
export function createProgress({ onProgress, signal }) {
  let sliceStartTimeMs = Date.now();

  async function report(fraction) {
    if (Date.now() - sliceStartTimeMs < TIME_SLICE_MS) return;
    onProgress?.(fraction);
    await delay(0);
    if (signal?.aborted) throw new CardListError("aborted");
    sliceStartTimeMs = Date.now();
  }

  function createStage(start, end) {
    const scaleFraction = (fraction) => start + fraction * (end - start);
    return {
      report: (fraction) => report(scaleFraction(fraction)),
      createStage: (from, to) => createStage(scaleFraction(from), scaleFraction(to)),
    };
  }

  return createStage(0, 1);
}

/** Like `rows.forEach(callback)`, with a progress report between chunks. */
export async function forEachRow(rows, callback, progress) {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_CHUNK === 0) await progress.report(index / rows.length);
    callback(row, index);
  }
}

/** Like `rows.findIndex(predicate)`, with a progress report between chunks. */
export async function findRowIndex(rows, predicate, progress) {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_CHUNK === 0) await progress.report(index / rows.length);
    if (predicate(row)) return index;
  }
  return -1;
}
