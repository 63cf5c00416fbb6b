/** Runs a process entry point. On failure, prints one message and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const cause = error.cause?.message || error.cause?.code;
    const message =
      error.code === "database_unavailable"
        ? "Cannot use the database at DATABASE_URL"
        : error.message;
    console.error(cause ? `${message}: ${cause}` : message);
    process.exit(1);
  }
}
