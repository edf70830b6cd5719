import { Card, type IconName, Remark, Text } from '../../components';
import { type Losses, REPLACED_DAYS, type Replacing } from '../../hooks/useBackupRestore';
import { calendarName } from '../../utils/format/calendars';
import { counted, shortDate } from '../../utils/format/dates';

const DATES_NAMED = 3;

const KEPT = `For ${REPLACED_DAYS} days you can bring back what is here now, in Settings under Backup.`;

const NOT_KEPT: Record<NonNullable<Replacing['notKept']>, string> = {
  unreadable: 'This cannot be undone: the data here cannot be read, so no copy of it can be kept.',
  notSetUp: 'This cannot be undone: no copy is kept until you have two places.',
  unwritable:
    'This cannot be undone: no copy of the data here can be kept. The phone may be out of space. To keep it, cancel and save a backup file.',
};

function changedMornings(dates: string[]) {
  const [count, named] = [
    counted(dates.length, 'changed morning'),
    dates.slice(0, DATES_NAMED).map(shortDate),
  ];
  return dates.length > DATES_NAMED
    ? `${count}, starting with ${named.join(', ')}`
    : `${count}: ${named.join(', ')}`;
}

function linesOf(losses: Losses) {
  const { changedDates, placeNames, dayKindNames, rules, ruleOrder, mornings, calendars, settings } = losses;
  const lines: [IconName, string | false][] = [
    ['calendar', changedDates.length > 0 && changedMornings(changedDates)],
    [
      'house',
      placeNames.length > 0 &&
        `${counted(placeNames.length, 'new or edited place')}: ${placeNames.join(', ')}`,
    ],
    ['sun', dayKindNames.length > 0 && `New or edited kinds of day: ${dayKindNames.join(', ')}`],
    ['repeat', rules > 0 && counted(rules, 'new or edited rule')],
    ['repeat', ruleOrder && 'The order of your rules'],
    ['clock', mornings > 0 && `${counted(mornings, 'morning')} of history`],
    [
      'calendar',
      calendars.length > 0 &&
        `${counted(calendars.length, 'calendar connection')}: ${calendars.map(calendarName).join(', ')}`,
    ],
    ['sliders', settings && 'Your choices in Settings'],
  ];
  return lines.flatMap(([icon, text]) => (text ? { icon, text } : []));
}

const EVERYTHING = [
  { icon: 'warning', text: 'All the places, rules and history that are here now' },
] as const;

/** What a restore takes from this phone, and whether it can be brought back. */
export function WhatGoes({ losses, notKept }: Replacing) {
  const lines = losses ? linesOf(losses) : EVERYTHING;
  return (
    <Card $gap="s" testID="backup-losses">
      {notKept && (
        <Remark icon="warning" tone="failed">
          {NOT_KEPT[notKept]}
        </Remark>
      )}
      <Text preset="strong">{lines.length > 0 ? 'You lose' : 'You lose nothing'}</Text>
      {lines.map(({ icon, text }) => (
        <Remark key={text} icon={icon} tone="answer">
          {text}
        </Remark>
      ))}
      {!notKept && (
        <Remark icon="undo" tone="soft">
          {KEPT}
        </Remark>
      )}
    </Card>
  );
}
