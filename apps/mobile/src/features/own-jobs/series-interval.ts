/** "Every week", "Every 2 weeks" */
export function formatInterval(intervalWeeks: number): string {
  return intervalWeeks === 1 ? "Every week" : `Every ${intervalWeeks} weeks`;
}
