import { msg, t } from '@lingui/core/macro';

import type { BackupStatus } from '../../hooks/useBackup';
import type { FoundBackup } from '../../hooks/useBackupRestore';
import { ago, fullDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';

export const whenMade = ({ date, minutes }: FoundBackup['made'], hour12: boolean) =>
  `${fullDate(date)}, ${formatTime(minutes, hour12)}`;

const NO_CLOUD = msg`There is no cloud backup here. You can save a backup file instead.`;

const WHEN_OFF = {
  icloud: msg`Switch it on to keep your places, rules and history in your own iCloud.`,
  android: msg`Switch it on to let Android keep your places, rules and history in your own Google account.`,
  none: msg`On a phone it keeps your places, rules and history in your own iCloud or Google account.`,
};

const ANDROID_UPLOADS = msg`Android copies it to your Google account about once a day, if the phone’s own backup is on. The app cannot see whether it has.`;

/** Only iCloud's own word is ever reported as an upload. */
export function statusWords(status: BackupStatus) {
  const { cloudKind, isOn, lastAt, isUploaded, now } = status;
  if (!isOn)
    return {
      icon: 'cloud',
      tone: 'soft',
      title: t`Backup is off`,
      detail: t(WHEN_OFF[cloudKind ?? 'none']),
    } as const;
  const timeAgo = lastAt === null ? null : ago(lastAt, now);
  const last = timeAgo && t`Last backup made ${timeAgo}`;
  const problem = cloudKind ? (status.writeProblem ?? status.cloudProblem) : t(NO_CLOUD);
  if (problem) {
    const detail = last ? `${problem} ${last}.` : problem;
    return { icon: 'warning', tone: 'answer', title: t`Backup not available`, detail } as const;
  }
  if (!last) {
    const detail = t`The first one follows within a minute, once you have two places.`;
    return { icon: 'clock', tone: 'soft', title: t`No backup yet`, detail } as const;
  }
  const inICloud = isUploaded ? t`It is in your iCloud.` : t`It is waiting for iCloud to upload it.`;
  return {
    icon: 'tick',
    tone: 'armed',
    title: last,
    detail: cloudKind === 'icloud' ? inICloud : t(ANDROID_UPLOADS),
  } as const;
}
