import { setImmediate as flushMicrotasks } from "node:timers/promises";
import { CAPTIVE_PORTAL_RESPONSE } from "./support/httpTransport.js";

const GATEWAY_TIMEOUT_RESPONSE = { status: 504, contentType: "text/html", text: "Gateway Timeout" };
const RATE_LIMITED_RESPONSE = {
  status: 429,
  text: JSON.stringify({ code: "rate_limited", message: "The request rate exceeds the limit" }),
};

export const LINK_STATES = ["reliable", "lossy", "disconnected", "captivePortal"];

// A behavior decides what happens to one message, `{ request, respond }`. A message that gets no
// response ends when the device's request timeout fires.

async function deliverRequest({ callServer }, { request, respond }) {
  respond(await callServer(request));
}

function loseRequest() {}

async function loseResponse({ callServer }, { request }) {
  await callServer(request);
}

function delayRequest(network, message) {
  network.delayDelivery(() => deliverRequest(network, message));
}

async function delayResponse({ callServer, delayDelivery }, { request, respond }) {
  const response = await callServer(request);
  delayDelivery(() => respond(response));
}

async function duplicateRequest(network, message) {
  await loseResponse(network, message);
  await deliverRequest(network, message);
}

/** The device receives a second response when the delayed copy arrives. */
async function duplicateRequestLater(network, message) {
  await deliverRequest(network, message);
  delayRequest(network, message);
}

function refuseConnection(network, { respond }) {
  respond(null);
}

async function resetConnection(network, message) {
  await loseResponse(network, message);
  message.respond(null);
}

function timeOutAtGateway(network, message) {
  message.respond(GATEWAY_TIMEOUT_RESPONSE);
  delayRequest(network, message);
}

function limitRate(network, { respond }) {
  respond(RATE_LIMITED_RESPONSE);
}

function showCaptivePortal(network, { respond }) {
  respond(CAPTIVE_PORTAL_RESPONSE);
}

const BEHAVIORS_BY_LINK_STATE = {
  reliable: [[1, deliverRequest]],
  lossy: [
    [10, deliverRequest],
    [1, loseRequest],
    [2, loseResponse],
    [2, delayRequest],
    [2, delayResponse],
    [2, duplicateRequest],
    [2, duplicateRequestLater],
    [2, resetConnection],
    [1, timeOutAtGateway],
    [1, limitRate],
  ],
  disconnected: [
    [3, refuseConnection],
    [1, loseRequest],
  ],
  losingResponses: [[1, loseResponse]],
  captivePortal: [[1, showCaptivePortal]],
};

/** Carries requests to `server` one at a time, so that their order depends on `random` alone. */
export function createNetwork({ server, random, log }) {
  const newMessages = [];
  const delayedDeliveries = [];
  const network = {
    delayDelivery: (delivery) => delayedDeliveries.push(delivery),
    async callServer(request) {
      const response = await server.handleRequest(request);
      if (response.status >= 500) throw new Error(`${request.url} failed: ${response.text}`);
      return response;
    },
  };

  return {
    hasDelayedMessages: () => delayedDeliveries.length > 0,

    sendRequest(request, linkState) {
      return new Promise((respond) => newMessages.push({ request, respond, linkState }));
    },

    /** Delivers one of the delayed requests and responses, in any order. */
    async deliverDelayedMessage() {
      const index = random.getInteger(0, delayedDeliveries.length - 1);
      const [runDelivery] = delayedDeliveries.splice(index, 1);
      await runDelivery();
    },

    /** Resolves when every device is idle or waits for a message that is lost or delayed. */
    async runUntilIdle() {
      await flushMicrotasks();
      while (newMessages.length > 0) {
        const message = newMessages.shift();
        const runBehavior = random.pickWeighted(BEHAVIORS_BY_LINK_STATE[message.linkState]);
        log(`  network ${message.request.url}: ${runBehavior.name}`);
        await runBehavior(network, message);
        await flushMicrotasks();
      }
    },
  };
}
