// A transport takes `callServer` and returns the response, or null for a network error.
import { CAPTIVE_PORTAL_RESPONSE } from "../../../simulation/support/httpTransport.js";

export const deliverRequest = (callServer) => callServer();
export const loseRequest = () => null;
export const hangRequest = () => new Promise(() => {});
export const showCaptivePortal = () => CAPTIVE_PORTAL_RESPONSE;

export function loseResponse(callServer) {
  callServer();
  return null;
}

export function hangResponse(callServer) {
  callServer();
  return hangRequest();
}

/** Returns a transport that responds without calling the server. */
export function createFixedTransport(status, body) {
  return () => ({ status, text: JSON.stringify(body) });
}

/** Returns a transport whose responses arrive after `delayMs`. */
export function createSlowTransport(delayMs) {
  return (callServer) => {
    const response = callServer();
    return new Promise((resolve) => setTimeout(() => resolve(response), delayMs));
  };
}
