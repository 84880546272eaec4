export function logFailure(operationName: string, error: unknown): void {
  console.warn(`${operationName} failed`, error);
}

/** Returns a rejection handler for an optional effect, whose failure must not interrupt the user. */
export function createFailureLogger(operationName: string): (error: unknown) => void {
  return (error) => logFailure(operationName, error);
}
