/** Returns a rejection handler for an optional effect, whose failure must not interrupt the user. */
export function createFailureLogger(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed`, error);
}
