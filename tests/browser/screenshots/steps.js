import { expect } from "@playwright/test";
import { chargeCard, openFromMenu } from "../support/actions.js";
import { runOnEachDisplay } from "./captureScreen.js";

// Each function returns a step: an async function of `(device, server)`.

export function runSteps(...steps) {
  return async (device, server) => {
    for (const runStep of steps) await runStep(device, server);
  };
}

export function pressControls(...keys) {
  return (device) => device.pressControls(...keys);
}

export function pressLiteral(text) {
  return (device) => device.pressLiteral(text);
}

export function pressFirstStand() {
  return (device) => device.pressLiteral(device.profile.stands[0].name);
}

export function openScreen(...keys) {
  return (device) => openFromMenu(device, ...keys);
}

export function openPicker(key) {
  return (device) => device.openPicker(key);
}

export function fillField(key, text) {
  return (device) => device.fillField(key, text);
}

export function typeDigits(text) {
  return (device) => device.typeDigits(text);
}

export function tapCard(card) {
  return (device) => device.tapCard(card);
}

export function submitCharge(card, amountText) {
  return (device) => chargeCard(device, card, amountText);
}

export function callControl(methodName, argument) {
  return (device) => device.callControl(methodName, argument);
}

export function waitForText(key) {
  return (device) => device.waitForText(key);
}

export function scrollToText(key) {
  return (device) =>
    device.getText(key).evaluate((element) => {
      // The margin keeps the top of the surrounding panel in view.
      element.style.scrollMarginTop = "36px";
      element.scrollIntoView();
    });
}

/** Runs in the page. */
function getScrollDistance(element) {
  let scrollView = element.parentElement;
  while (getComputedStyle(scrollView).overflowY !== "auto") scrollView = scrollView.parentElement;
  return scrollView.scrollHeight - scrollView.clientHeight;
}

/** Asserts that the screen with the number keys fits each display. */
export function expectKeypadWithoutScrolling() {
  return (device) =>
    runOnEachDisplay(device, async (displayName) => {
      const scrollDistance = await device.getControl("0").evaluate(getScrollDistance);
      expect.soft(scrollDistance, `scroll distance at ${displayName}`).toBe(0);
    });
}

export function stallRequests() {
  return (device) => device.stallRequests();
}

export function stubResponse(pathGlob, response) {
  return (device) => device.stubResponse(pathGlob, response);
}

/** Keeps a toast from covering the title bar in the following screenshots. */
export function waitForToastExpiry(key) {
  return (device) => device.getText(key).waitFor({ state: "hidden" });
}
