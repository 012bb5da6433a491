/** A configuration problem whose message is one line that says what to set. */
export class StartupError extends Error {}

/** Runs a command's `main`. A StartupError prints its message without a stack and exits with code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
