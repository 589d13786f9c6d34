/**
 * Runs a step whose failure must not fail the operation around it, such as cleanup after a
 * committed save. Returns the step's result, or logs its error and returns undefined.
 */
export async function warnOnFailure(description, step) {
  try {
    return await step();
  } catch (error) {
    console.warn(`Failed to ${description}`, error);
    return undefined;
  }
}
