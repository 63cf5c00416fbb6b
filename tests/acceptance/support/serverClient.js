import { fork } from "node:child_process";
import { once } from "node:events";
import { act } from "@testing-library/react-native";

/** The functions of serverProcess.js, once `startServer` resolves. Await one call at a time. */
export const server = {};

let child;

function reviveFunction(_key, value) {
  const functionIndex = value?.functionIndex;
  return functionIndex === undefined ? value : (...args) => callFunction(functionIndex, args);
}

async function receiveResult() {
  const [message] = await once(child, "message");
  const { result, errorStack } = JSON.parse(message, reviveFunction);
  if (errorStack) throw new Error(`The server process threw ${errorStack}`);
  return result;
}

async function callFunction(functionIndex, args) {
  child.send({ functionIndex, args });
  // A WebSocket message can update the app during the call.
  return await act(receiveResult);
}

export async function startServer() {
  child = fork(require.resolve("./serverProcess.js"), { execArgv: [] });
  Object.assign(server, await receiveResult());
}

export async function stopServer() {
  child.disconnect();
  await once(child, "exit");
}
