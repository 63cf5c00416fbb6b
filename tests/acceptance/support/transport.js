import { EventEmitter, once } from "node:events";
import axios from "axios/dist/node/axios.cjs";
import WebSocket from "ws";

const sendHttpRequest = axios.getAdapter("http");

/** Real HTTP and WebSocket connections for one launch of the app. */
export function createTransport() {
  const newTasks = [];
  const requestPaths = [];
  const socketEvents = new EventEmitter();
  let pause = null;
  let droppedPath = null;
  let lostResponsePath = null;
  let transformBody = (text) => text;

  async function sendRequest(config) {
    if (config.url === droppedPath) return new Promise(() => {});
    // The app's own deadline runs on fake timers. A socket timeout would run on real time.
    const request = sendHttpRequest({ ...config, timeout: 0 });
    newTasks.push(request);
    requestPaths.push(config.url);
    const response = await request;
    if (config.url === lostResponsePath) {
      throw new axios.AxiosError("Network Error", axios.AxiosError.ERR_NETWORK, config);
    }
    if (pause?.matchesRequest(config)) await pause.promise;
    return { ...response, data: transformBody(response.data) };
  }

  function recordSocketEvent() {
    newTasks.push(Promise.resolve());
    socketEvents.emit("event");
  }

  function createWebSocket({ url, token }) {
    const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    return socket.on("message", recordSocketEvent).on("close", recordSocketEvent);
  }

  return {
    /** Returns a promise for each request and WebSocket event since the last call. */
    takeNewTasks: () => newTasks.splice(0),
    createHttpClient: (config) => axios.create({ ...config, adapter: sendRequest, proxy: false }),
    createWebSocket,
    requestPaths,
    waitForSocketEvent: () => once(socketEvents, "event"),

    /** Replaces `searchText` in every later response body, to imitate another server version. */
    replaceResponseText(searchText, replacementText) {
      transformBody = (text) => text.replaceAll(searchText, replacementText);
    },

    /** Requests to `path` never reach the server, and never end. */
    dropRequests(path) {
      droppedPath = path;
    },

    /** The server applies requests to `path`, but the app gets a network error. */
    loseResponses(path) {
      lostResponsePath = path;
    },

    /**
     * The server applies requests to `path`, but the app waits. `method`, such as "post", is
     * optional. Returns `resumeResponses`.
     */
    pauseResponses(path, method) {
      let resumeResponses;
      const promise = new Promise((resolve) => {
        resumeResponses = resolve;
      });
      const matchesRequest = (config) =>
        config.url === path && (!method || config.method === method);
      pause = { matchesRequest, promise };
      return resumeResponses;
    },
  };
}
