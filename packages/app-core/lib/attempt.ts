/** Runs a device call that the workout can do without, such as a buzz. Resolves to whether it worked. */
export async function attempt(call: () => unknown): Promise<boolean> {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
}
