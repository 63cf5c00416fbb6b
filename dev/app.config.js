import { readFileSync } from "node:fs";
import path from "node:path";

export default function createAppConfig({ projectRoot }) {
  const { expo } = JSON.parse(readFileSync(path.join(projectRoot, "../mobile/app.json"), "utf8"));
  return { ...expo, web: { favicon: expo.icon } };
}
