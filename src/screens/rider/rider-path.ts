/** An imported rider id may contain any character. */
export function getRiderPath(riderId: string): string {
  return `/rider/${encodeURIComponent(riderId)}`;
}
