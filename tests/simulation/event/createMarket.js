import { randomUUID } from "node:crypto";
import { range } from "es-toolkit";
import { createRandom } from "../../../dev/createRandom.js";
import { requireSuccess } from "../../support/server/apiClient.js";
import { createTestVenue } from "../../support/server/testVenue.js";
import { createDevice } from "./createDevice.js";
import { createModel } from "./model/createModel.js";
import { VENUE_SETTINGS } from "./parameters.js";

const COMMISSION_BASIS_POINTS = [1000, 1250, 775, 0];
const PRICES_MINOR = [350, 500, 750, 1000, 1250, 1500, 2000, 2500, 3500, 4250];
const STAND_FEE_MINOR = 5000;
/** The entrance of each of a shift's four cashiers. */
const ENTRANCE_INDEXES = [0, 0, 1, 2];

async function addStaffDevice(market, name, { role, standId }) {
  const { venue, devices } = market;
  const pin = String(582_000 + devices.length);
  const { id: staffId } = await venue.addStaffMember({ name, role, standId, pin });
  const device = createDevice(market, name, await venue.addDevice({ role, standId, staffId }));
  devices.push(device);
  return device;
}

/** Resolves with the cashiers' devices of the two shifts. */
async function addShifts(market) {
  const { venue } = market;
  const entrances = [
    venue.entrance,
    await venue.addStand({ name: "North Gate", kind: "entrance" }),
    await venue.addStand({ name: "South Gate", kind: "entrance" }),
  ];
  const shifts = { early: [], late: [] };
  for (const [shiftName, cashiers] of Object.entries(shifts)) {
    for (const entranceIndex of ENTRANCE_INDEXES) {
      const name = `Cashier ${cashiers.length + 1} (${shiftName})`;
      cashiers.push(await addStaffDevice(market, name, entrances[entranceIndex]));
    }
  }
  // Each cashier has their own device, so those that came with the entrances sign out.
  for (const entrance of entrances) await requireSuccess(entrance.post("/auth/logout"));
  return shifts;
}

async function addStand(market, index) {
  const { venue, model, random, devices } = market;
  const name = `Stand ${index + 1}`;
  const binding = index === 0 ? venue.stand : await venue.addStand({ name });
  const commissionBasisPoints = COMMISSION_BASIS_POINTS[index % COMMISSION_BASIS_POINTS.length];
  const id = binding.standId;
  await requireSuccess(venue.manager.patch(`/stands/${id}`, { name, commissionBasisPoints }));
  const fee = {
    id: randomUUID(),
    type: "fee",
    amountMinor: STAND_FEE_MINOR,
    reason: "Electricity",
  };
  await requireSuccess(venue.manager.post(`/stands/${id}/entries`, fee));

  const device = createDevice(market, name, binding);
  devices.push(device);
  return {
    device,
    vendor: model.addVendor({ name, commissionBasisPoints, feeMinor: STAND_FEE_MINOR }),
    prices: range(1, 5).map((number) => ({
      name: `Item ${number}`,
      amountMinor: random.pickItem(PRICES_MINOR),
    })),
    usesPriceButtons: index % 2 === 0,
    prefersCash: index % 3 === 0,
  };
}

async function registerCards({ venue, size }) {
  const cards = range(1, size.cardCount + 1).map((number) => ({
    uid: `04${String(number).padStart(12, "0")}`,
    label: `A-${String(number).padStart(4, "0")}`,
  }));
  await requireSuccess(venue.manager.post("/cards", { cards }));
  return cards;
}

/** Sets up the venue on `server`, and resolves with the state that every action receives. */
export async function createMarket(server, { seed, size }) {
  const market = {
    server,
    seed,
    size,
    clock: server.clock,
    venue: await createTestVenue(server),
    model: createModel(),
    random: createRandom(`${seed}:market`),
    devices: [],
    stands: [],
    presentGuests: [],
    nextDayGuests: [],
    returnedCards: [],
    isOutage: false,
    /** The guest number of each top-up and refund. */
    guestNumbersByOperationId: new Map(),
    alerts: [],
    /** The name of each uncommon case, once for each time that it occurred. */
    caseNames: [],
    errors: [],
  };
  await market.venue.changeSettings(VENUE_SETTINGS);
  market.spareCards = await registerCards(market);
  market.shifts = await addShifts(market);
  for (const index of range(size.standCount)) market.stands.push(await addStand(market, index));
  await Promise.all(market.devices.map((device) => device.startApp()));
  return market;
}
