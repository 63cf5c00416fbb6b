/** Returns timers that fire only when the simulation fires them, whatever their delay. */
export function createManualTimers() {
  const pendingTimers = new Set();
  return {
    setTimeout(callback) {
      const timer = { callback };
      pendingTimers.add(timer);
      return timer;
    },
    clearTimeout(timer) {
      pendingTimers.delete(timer);
    },
    firePendingTimers() {
      for (const timer of [...pendingTimers]) {
        if (pendingTimers.delete(timer)) timer.callback();
      }
    },
  };
}
