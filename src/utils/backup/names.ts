// A backup in the cloud is named by when and by whom it was made, so no phone ever writes over another's.
import type { CloudFile } from '../../../plugins/cloud-backup';
import { isRealDate } from '../planning/days';
import { formatTime } from '../planning/time';
import type { Made } from './backupFile';

const DAYS_KEPT = 3;
const NAME = /^(\d{4}-\d\d-\d\d)_([01]\d|2[0-3])([0-5]\d)_([\w-]+)\.(\w+)\.(\d+)\.backup$/;

export interface Naming {
  made: Made;
  installation: string;
  /** Changes when the app is set up afresh or restored. A backup replaces only those of its own series. */
  series: string;
  /** Rises with each backup, which the clock cannot be trusted to do. */
  number: number;
}

export type CloudBackup = CloudFile & Naming;

export const nameOf = ({ made, installation, series, number }: Naming) =>
  `${made.date}_${formatTime(made.minutes).replace(':', '')}_${installation}.${series}.${number}.backup`;

/** The files that are backups, newest first. */
export function backupsAmong(files: CloudFile[]): CloudBackup[] {
  const backups = files.flatMap((file) => {
    const [, date = '', hour, minute, installation = '', series = '', number] = NAME.exec(file.name) ?? [];
    const made = { date, minutes: Number(hour) * 60 + Number(minute) };
    return isRealDate(date) ? { ...file, made, installation, series, number: Number(number) } : [];
  });
  return backups.sort((a, b) => (a.name < b.name ? 1 : -1));
}

/**
 * What the newest backup makes needless. The last of each of three days stays, and so does the last that
 * is known to be uploaded, or a phone that is offline would leave the cloud with none.
 */
export function outdatedBy(newest: CloudBackup, backups: CloudBackup[]): CloudBackup[] {
  const series = backups
    .filter(({ installation, series }) => installation === newest.installation && series === newest.series)
    .sort((a, b) => b.number - a.number);
  const days = [...new Set([newest, ...series].map(({ made }) => made.date))].slice(0, DAYS_KEPT);
  const kept = [
    ...days.map((day) => [newest, ...series].find(({ made }) => made.date === day)),
    series.find(({ upload }) => upload === 'done'),
  ];
  return series.filter((backup) => !kept.includes(backup));
}
