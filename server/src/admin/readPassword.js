import { text as readText } from "node:stream/consumers";
import promptPassword from "@inquirer/password";
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@naqra/domain/limits";

async function promptForNewPassword() {
  const password = await promptPassword({ message: "Password:" });
  if (password !== (await promptPassword({ message: "Repeat the password:" }))) {
    throw new Error("The two passwords differ");
  }
  return password;
}

/** Reads a password from a hidden prompt, or from the first line of a piped standard input. */
export async function readPassword() {
  const password = process.stdin.isTTY
    ? await promptForNewPassword()
    : (await readText(process.stdin)).split(/\r?\n/)[0];
  if (password.length < MIN_PASSWORD_LENGTH || password.length > MAX_PASSWORD_LENGTH) {
    throw new Error(
      `The password must have ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters, received ${password.length}`,
    );
  }
  return password;
}
