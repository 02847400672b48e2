/** For example "25:00" or "0:24". */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Whole minutes, rounded down so that "5 min" always means a completed streak day. */
export function toMinutes(seconds: number): number {
  return Math.floor(seconds / 60);
}

/** For example "2 h 36 min" or "24 min". */
export function formatHoursAndMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
