const twoDigits = (value: number) => String(value).padStart(2, '0');

export function timeParts(minutes: number, hour12 = false): { digits: string; period: 'AM' | 'PM' | null } {
  const hour = Math.floor(minutes / 60);
  const digits = `${hour12 ? hour % 12 || 12 : twoDigits(hour)}:${twoDigits(minutes % 60)}`;
  return { digits, period: hour12 ? (hour < 12 ? 'AM' : 'PM') : null };
}

export function formatTime(minutes: number, hour12 = false): string {
  const { digits, period } = timeParts(minutes, hour12);
  return period ? `${digits} ${period}` : digits;
}

/** A time field that is empty or half typed holds NaN. */
export const isTimeOfDay = (minutes: number) => Number.isInteger(minutes) && minutes >= 0 && minutes < 1440;
