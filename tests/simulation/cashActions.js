// Each action moves physical cash and records on the server what a manager would enter.
import { getBankTotals } from "@naqra/domain/bankReports";
import { millisecondsInMinute } from "date-fns/constants";
import { sumBy } from "es-toolkit";
import {
  addMoney,
  BANK_METHODS,
  createShift,
  OFFICE,
  sumCashOnHand,
} from "./model/createPhysicalCash.js";
import { pickAmount } from "./randomInput.js";
import { endRequestsInFlight } from "./runDevices.js";

// Longer than the undo window, and than the lag that a delayed sync response gives a device's time.
const COUNT_DURATION_MS = 15 * millisecondsInMinute;

/** Calls `recordCount`. With accurate time, no guest is served during the count. */
export async function runCount(simulation, recordCount) {
  const { clock, scenario } = simulation;
  if (scenario.hasAccurateTime) await endRequestsInFlight(simulation);
  // The checks order the count and the requests before it by their times.
  clock.advanceTime(1);
  await recordCount();
  clock.advanceTime(scenario.hasAccurateTime ? COUNT_DURATION_MS : 1);
}

/** Adds the signed `amountMinor` to a shift's cash, as a `cash_in` or a `cash_out`. */
async function recordCashEntry({ server }, { day, drawer, shift }, amountMinor) {
  shift.cashMinor += amountMinor;
  await server.recordCashEntry({
    dayId: day.id,
    staffId: drawer.staffId,
    countId: shift.countId,
    type: amountMinor > 0 ? "cash_in" : "cash_out",
    amountMinor: Math.abs(amountMinor),
  });
}

/** Counts or recounts a shift. One that paid out more than it held first gets its missing float. */
async function countShift(simulation, location) {
  const { day, drawer, shift, isOwnerCounting } = location;
  const { recordCashCount, recordOwnerCashCount } = simulation.server;
  if (shift.cashMinor < 0) await recordCashEntry(simulation, location, -shift.cashMinor);
  const count = await (isOwnerCounting ? recordOwnerCashCount : recordCashCount)({
    dayId: day.id,
    staffId: drawer.staffId,
    countedMinor: shift.cashMinor,
    replacesCountId: shift.countId,
  });
  simulation.log(`  counted ${count.countedMinor}, expected ${count.expectedMinor}`);
  shift.countId = count.id;
  shift.isCountedByManager ||= !isOwnerCounting;
}

function locateOpenShift({ physicalCash }, day, owner) {
  const drawer = physicalCash.getDrawer(owner, day.date);
  return { day, drawer, shift: drawer.shifts.at(-1) };
}

/** Resolves with the open shift of `owner` in any open day, or with undefined without one. */
async function pickOpenShift(simulation, owner) {
  const { server, random } = simulation;
  const day = random.pickItem((await server.listDays()).filter(({ status }) => status === "open"));
  return day && locateOpenShift(simulation, day, owner);
}

const pickOwner = ({ random }, { binding }) => (random.getBoolean(0.8) ? binding : OFFICE);

export async function addFloat(simulation, device) {
  const location = await pickOpenShift(simulation, pickOwner(simulation, device));
  if (location) await recordCashEntry(simulation, location, pickAmount(simulation, 50_000));
}

export async function takeCashOut(simulation, device) {
  const location = await pickOpenShift(simulation, pickOwner(simulation, device));
  if (!location || location.shift.cashMinor <= 0) return;
  const amountMinor = Math.min(pickAmount(simulation, 50_000), location.shift.cashMinor);
  await recordCashEntry(simulation, location, -amountMinor);
}

async function handOverShift(simulation, location) {
  await countShift(simulation, location);
  location.shift.endedAtMs = simulation.clock.now();
  location.drawer.shifts.push(createShift());
}

export async function endAllShifts(simulation, day) {
  for (const { binding } of simulation.devices) {
    await handOverShift(simulation, locateOpenShift(simulation, day, binding));
  }
}

/** The manager enters the count, so the device may still have queued operations. */
export async function endShift(simulation, { binding }) {
  const location = await pickOpenShift(simulation, binding);
  if (location) await runCount(simulation, () => handOverShift(simulation, location));
}

/** The owner, a second manager, counts the open shift of `day`. Resolves with that shift. */
export async function endShiftAsOwner(simulation, { binding }, day) {
  const location = { ...locateOpenShift(simulation, day, binding), isOwnerCounting: true };
  await runCount(simulation, () => handOverShift(simulation, location));
  return location.shift;
}

/** Resolves with the count of a close, after recording any cash that had to be added. */
export async function countCashOnHand(simulation, day) {
  const cashMinor = sumCashOnHand(simulation.physicalCash.getOpenCashDay(day.date));
  if (cashMinor >= 0) return cashMinor;
  await recordCashEntry(simulation, locateOpenShift(simulation, day, OFFICE), -cashMinor);
  return 0;
}

/** Resolves with the totals that Close the day shows, and those that the bank reports. */
export async function listBankReports({ server, physicalCash }, day) {
  const { totals } = await server.getDay(day.id);
  const { drawers } = physicalCash.getOpenCashDay(day.date);
  return BANK_METHODS.map((method) => ({
    method,
    expectedMinor: getBankTotals(totals, method).expectedMinor,
    reportedMinor: sumBy(drawers, ({ bankMinorByMethod }) => bankMinorByMethod[method]),
  }));
}

/** A closed day's cash is gone, so late cash comes out of the shift in which it was received. */
function locatePayment({ physicalCash }, { payment, day, receivedAt }) {
  if (!payment.drawer.cashDay.closedDayId && payment.drawer.cashDay.date === day.date) {
    return { day, drawer: payment.drawer, shift: payment.shift };
  }
  const drawer = physicalCash.getDrawer(payment.drawer, day.date);
  const shift = drawer.shifts.find(({ endedAtMs }) => endedAtMs > Date.parse(receivedAt));
  return { day, drawer, shift };
}

/** Pays back a movement that the manager reversed, and recounts an ended shift. */
export async function handBackCash(simulation, { id, dayId, receivedAt }) {
  const { server, physicalCash } = simulation;
  const payment = physicalCash.takePayment(id);
  if (!payment) return;
  const day = (await server.listDays()).find((candidate) => candidate.id === dayId);
  const location = locatePayment(simulation, { payment, day, receivedAt });
  addMoney(location, payment.method, -payment.amountMinor);
  if (payment.method !== "cash") return;
  physicalCash.managerVoids.push({ paymentId: id, ...location });
  if (location.shift.countId) await countShift(simulation, location);
}
