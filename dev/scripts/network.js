import { once } from "node:events";
import { createServer } from "node:net";
import { networkInterfaces } from "node:os";

// On macOS, binding the wildcard address succeeds while another process has a loopback address.
const PROBED_HOSTS = ["0.0.0.0", "127.0.0.1", "::1"];
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|veth|virbr|vmnet|bridge|utun|tun)/;

async function isPortAvailable(port, host) {
  const server = createServer().listen(port, host);
  try {
    await once(server, "listening");
  } catch (error) {
    // Any other error means that the machine does not have this address.
    return error.code !== "EADDRINUSE" && error.code !== "EACCES";
  }
  await once(server.close(), "close");
  return true;
}

/** Returns the port that the environment variable `variableName` selects, if it is available. */
export async function requireAvailablePort(variableName, defaultPort) {
  const value = process.env[variableName] || defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName} must be an integer from 1 to 65535, received "${value}".`);
  }
  for (const host of PROBED_HOSTS) {
    if (!(await isPortAvailable(port, host))) {
      throw new Error(
        `Port ${port} is not available. Stop the process that uses it, or choose another port:\n` +
          `${variableName}=${port + 1} npm run dev`,
      );
    }
  }
  return port;
}

/** Returns this machine's IPv4 address on the local network, or "localhost" without a network. */
export function getLocalNetworkHost() {
  const networkAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === "IPv4" && !internal);
  return networkAddress?.address ?? "localhost";
}
