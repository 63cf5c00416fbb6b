import { sortBy } from "es-toolkit";

export function syncDevices({ devices }) {
  return Promise.all(devices.map(({ client }) => client.requestSync()));
}

/** The app syncs every 15 s, so each card cache is current when the outage starts. */
export async function startOutage(market) {
  await syncDevices(market);
  market.isOutage = true;
  for (const device of market.devices) device.linkState = "disconnecting";
}

/** The devices send their queues one at a time, so that the seed alone decides their order. */
export async function endOutage(market) {
  const { devices, random } = market;
  const reconnections = devices.map((device) => ({ device, delay: random.getNumber(0, 1) }));
  for (const { device } of sortBy(reconnections, ["delay"])) {
    device.linkState = "connected";
    await device.client.requestSync();
  }
  market.isOutage = false;
}

export function startPowerCut({ devices }) {
  for (const device of devices) device.isPowerCutDue = true;
}

/** The devices that submitted nothing since startPowerCut lose power while idle. */
export async function endPowerCut({ devices, caseNames }) {
  for (const device of devices) {
    caseNames.push(device.isPowerCutDue ? "power cut while idle" : "power cut during a submission");
    if (!device.isPowerCutDue) continue;
    device.cutPower();
    await device.startApp();
  }
}
