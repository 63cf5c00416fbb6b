import { runShard } from "./support/server/runShard.js";

await runShard(1);
