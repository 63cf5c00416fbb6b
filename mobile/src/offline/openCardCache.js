import { fromCacheRow, getRowUidHash, getRowVersion } from "@naqra/domain/cacheRow";
import { isEqual, sumBy } from "es-toolkit";
import { openRecordDirectory } from "./openRecordDirectory.js";

const MAX_SEGMENT_COUNT = 200;
const COMPACTION_ROW_COUNT = 5000;
const COMPACTION_SCANNED_ROW_COUNT = 10_000;
const COMPACTION_SEGMENT_COUNT = 10;

const INITIAL_CHECKPOINT = { cursor: null, lastOperationId: null };

/**
 * Opens the cache of every card of the venue. On disk it is a log of segments, each
 * `{ rows, checkpoint }`, so an update writes only the cards that changed. A row replaces only
 * a row with a lower `version`.
 *
 * A checkpoint holds the sync `cursor` and `lastOperationId`, the last queued operation whose
 * effect the rows include.
 */
export function openCardCache(fileStorage) {
  const { records, appendRecord, deleteRecord, deleteRecordsDurably } = openRecordDirectory(
    fileStorage,
    "cards",
  );
  const rowsByUidHash = new Map();
  const segments = [];
  let checkpoint = INITIAL_CHECKPOINT;

  function isNewerRow(row) {
    const cachedRow = rowsByUidHash.get(getRowUidHash(row));
    return !cachedRow || getRowVersion(row) > getRowVersion(cachedRow);
  }

  function loadSegment(sequence, segment) {
    for (const row of segment.rows) rowsByUidHash.set(getRowUidHash(row), row);
    segments.push({ sequence, rows: segment.rows });
    checkpoint = segment.checkpoint;
  }

  function appendSegment(segment) {
    loadSegment(appendRecord(segment), segment);
  }

  function deleteOldestSegments(segmentCount) {
    for (const { sequence } of segments.splice(0, segmentCount)) deleteRecord(sequence);
  }

  function needsCompaction() {
    const storedRowCount = sumBy(segments, ({ rows }) => rows.length);
    const maxStoredRowCount = 2 * rowsByUidHash.size + COMPACTION_ROW_COUNT;
    return segments.length > MAX_SEGMENT_COUNT || storedRowCount > maxStoredRowCount;
  }

  for (const { sequence, value } of records) if (value) loadSegment(sequence, value);
  // The rows of a damaged segment are unknown, so the next sync starts from the first card.
  const damagedSequences = records.filter(({ value }) => !value).map(({ sequence }) => sequence);
  if (damagedSequences.length > 0) checkpoint = { ...checkpoint, cursor: null };

  function deleteDamagedSegments() {
    for (const sequence of damagedSequences.splice(0)) deleteRecord(sequence);
  }

  return {
    getCheckpoint: () => checkpoint,

    findCard(uidHash) {
      const row = rowsByUidHash.get(uidHash);
      return row ? fromCacheRow(row) : null;
    },

    /** Throws a StorageError, and leaves the cache unchanged, when the write fails. */
    saveRows(rows, newCheckpoint = checkpoint) {
      const newerRows = rows.filter(isNewerRow);
      if (newerRows.length === 0 && isEqual(newCheckpoint, checkpoint)) return;
      appendSegment({ rows: newerRows, checkpoint: newCheckpoint });
      deleteDamagedSegments();
    },

    /** Rewrites the current rows of the oldest segments. Each call does a bounded amount of work. */
    compactSegments() {
      if (!needsCompaction()) return;
      const currentRows = [];
      let scannedRowCount = 0;
      let segmentCount = 0;
      for (const { rows } of segments.slice(0, COMPACTION_SEGMENT_COUNT)) {
        if (currentRows.length >= COMPACTION_ROW_COUNT) break;
        if (scannedRowCount >= COMPACTION_SCANNED_ROW_COUNT) break;
        scannedRowCount += rows.length;
        currentRows.push(...rows.filter((row) => rowsByUidHash.get(getRowUidHash(row)) === row));
        segmentCount += 1;
      }
      appendSegment({ rows: currentRows, checkpoint });
      deleteOldestSegments(segmentCount);
    },

    /** The deletions are flushed, or a power cut could bring back a card that no sync removes. */
    clearCache() {
      deleteDamagedSegments();
      deleteRecordsDurably(segments.map(({ sequence }) => sequence));
      segments.length = 0;
      rowsByUidHash.clear();
      checkpoint = INITIAL_CHECKPOINT;
    },
  };
}
