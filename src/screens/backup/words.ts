import type { BackupStatus } from '../../hooks/useBackup';
import type { FoundBackup } from '../../hooks/useBackupRestore';
import { ago, fullDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';

export const whenMade = ({ date, minutes }: FoundBackup['made'], hour12: boolean) =>
  `${fullDate(date)}, ${formatTime(minutes, hour12)}`;

const NO_CLOUD = 'There is no cloud backup here. You can save a backup file instead.';

const WHEN_OFF = {
  icloud: 'Switch it on to keep your places, rules and history in your own iCloud.',
  android: 'Switch it on to let Android keep your places, rules and history in your own Google account.',
  none: 'On a phone it keeps your places, rules and history in your own iCloud or Google account.',
};

const ANDROID_UPLOADS =
  'Android copies it to your Google account about once a day, if the phone’s own backup is on. The app cannot see whether it has.';

/** Only iCloud's own word is ever reported as an upload. */
export function statusWords(status: BackupStatus) {
  const { cloudKind, isOn, lastAt, isUploaded, now } = status;
  if (!isOn)
    return {
      icon: 'cloud',
      tone: 'soft',
      title: 'Backup is off',
      detail: WHEN_OFF[cloudKind ?? 'none'],
    } as const;
  const last = lastAt === null ? null : `Last backup made ${ago(lastAt, now)}`;
  const problem = cloudKind ? (status.writeProblem ?? status.cloudProblem) : NO_CLOUD;
  if (problem) {
    const detail = last ? `${problem} ${last}.` : problem;
    return { icon: 'warning', tone: 'answer', title: 'Backup not available', detail } as const;
  }
  if (!last) {
    const detail = 'The first one follows within a minute, once you have two places.';
    return { icon: 'clock', tone: 'soft', title: 'No backup yet', detail } as const;
  }
  const inICloud = isUploaded ? 'It is in your iCloud.' : 'It is waiting for iCloud to upload it.';
  return {
    icon: 'tick',
    tone: 'armed',
    title: last,
    detail: cloudKind === 'icloud' ? inICloud : ANDROID_UPLOADS,
  } as const;
}
