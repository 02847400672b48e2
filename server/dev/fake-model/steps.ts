/** Returns the numbered steps of a solution, without their numbers. */
export function splitSteps(solution: string): string[] {
  return solution.match(/(?<=^\d+\. ).+$/gm) ?? [];
}

export function numberSteps(steps: string[]): string {
  return steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
}
