export type Check = [isMet: boolean, problem: string];

/** Returns the problem of each check whose condition is false. */
export function listFailures(checks: Check[]): string[] {
  return checks.filter(([isMet]) => !isMet).map(([, problem]) => problem);
}
