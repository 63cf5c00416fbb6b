/** Runs a process entry point. On failure, prints one message and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const cause = error.cause?.message || error.cause?.code;
    console.error(cause ? `${error.message}: ${cause}` : error.message);
    process.exit(1);
  }
}
