import { execFile } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { createRequire } from "node:module";
import path from "node:path";
import { promisify } from "node:util";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");
// On 2 cores, Metro would start one worker.
const EXPORT_OPTIONS = ["--platform", "web", "--no-minify", "--max-workers", "2"];
const CONTENT_TYPES = { ".html": "text/html", ".js": "text/javascript", ".css": "text/css" };

/** Bundles the development entry point for the browser into `outputDirectory`. */
export function exportWebApp(outputDirectory) {
  return promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, "export", ...EXPORT_OPTIONS, "--output-dir", outputDirectory],
    {
      cwd: new URL("../../../dev", import.meta.url),
      env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    },
  );
}

/** Serves `directory` on a free loopback port. The caller must call `close()`. */
export async function serveDirectory(directory) {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url, "http://127.0.0.1");
    const filePath = path.join(directory, pathname === "/" ? "index.html" : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? "application/octet-stream";
    try {
      const content = await readFile(filePath);
      response.writeHead(200, { "Content-Type": contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close() };
}
