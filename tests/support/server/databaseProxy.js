import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";

/**
 * Forwards a loopback port to the test's database until the test of `context` ends. A server
 * process that uses `url` can lose its database while PostgreSQL keeps running.
 */
export async function startDatabaseProxy(context, database) {
  const { host, port } = new pg.Client(database.url);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  context.after(() => {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  });

  const url = new URL(database.url);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", proxy.address().port);
  return {
    url: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    /** The open connections stay open and deliver nothing more. New connections work. */
    stallConnections() {
      for (const socket of sockets) {
        socket.unpipe();
        socket.cork();
      }
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
