/** Runs the devices until each is idle or waits, and restarts those that were killed. */
export async function runDevices({ network, devices, errors }) {
  const listKilledDevices = () => devices.filter(({ app }) => app.isKilled);
  do {
    for (const device of listKilledDevices()) device.startApp();
    await network.runUntilIdle();
  } while (listKilledDevices().length > 0);
  if (errors.length > 0) throw errors[0];
}

/** Times out every request and delivers every delayed message. */
export async function endRequestsInFlight(simulation) {
  const { network, devices } = simulation;
  do {
    for (const { app } of devices) app.requestTimers.firePendingTimers();
    await runDevices(simulation);
    if (network.hasDelayedMessages()) await network.deliverDelayedMessage();
    await runDevices(simulation);
  } while (network.hasDelayedMessages() || devices.some(({ app }) => app.isSubmitting));
}
