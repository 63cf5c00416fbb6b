import testSequencer from "@jest/test-sequencer";
import { partition } from "es-toolkit";

/**
 * Starts the acceptance tests first, so that the short files fill the worker that finishes earlier.
 * Without cached durations, Jest takes their small entry file for a short one.
 */
export default class AcceptanceFirstSequencer extends testSequencer.default {
  sort(tests) {
    return partition(super.sort(tests), ({ path }) => path.endsWith("app.test.js")).flat();
  }
}
