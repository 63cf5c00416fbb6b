export function createFakeCrashReporter() {
  const errors = [];

  return {
    captureException(error) {
      errors.push(error);
    },
    errors,
  };
}
