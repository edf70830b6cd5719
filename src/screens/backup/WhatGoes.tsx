import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { Card, type IconName, Remark, Text } from '../../components';
import { type Losses, REPLACED_DAYS, type Replacing } from '../../hooks/useBackupRestore';
import { calendarName } from '../../utils/format/calendars';
import { shortDate } from '../../utils/format/dates';

const DATES_NAMED = 3;

const KEPT = msg`For ${REPLACED_DAYS} days you can bring back what is here now, in Settings under Backup.`;

const NOT_KEPT: Record<NonNullable<Replacing['notKept']>, MessageDescriptor> = {
  unreadable: msg`This cannot be undone: the data here cannot be read, so no copy of it can be kept.`,
  notSetUp: msg`This cannot be undone: no copy is kept until you have two places.`,
  unwritable: msg`This cannot be undone: no copy of the data here can be kept. The phone may be out of space. To keep it, cancel and save a backup file.`,
};

function changedMornings(changed: string[]) {
  const [count, dates] = [changed.length, changed.slice(0, DATES_NAMED).map(shortDate).join(', ')];
  return count > DATES_NAMED
    ? t`${count} changed mornings, starting with ${dates}`
    : plural(count, { one: `# changed morning: ${dates}`, other: `# changed mornings: ${dates}` });
}

function editedPlaces(places: string[]) {
  const [count, names] = [places.length, places.join(', ')];
  return plural(count, { one: `# new or edited place: ${names}`, other: `# new or edited places: ${names}` });
}

function connections(calendars: Losses['calendars']) {
  const [count, names] = [calendars.length, calendars.map(calendarName).join(', ')];
  return plural(count, { one: `# calendar connection: ${names}`, other: `# calendar connections: ${names}` });
}

function linesOf(losses: Losses) {
  const { changedDates, placeNames, dayKindNames, rules, ruleOrder, mornings, calendars, settings } = losses;
  const names = dayKindNames.join(', ');
  const lines: [IconName, string | false][] = [
    ['calendar', changedDates.length > 0 && changedMornings(changedDates)],
    ['house', placeNames.length > 0 && editedPlaces(placeNames)],
    ['sun', dayKindNames.length > 0 && t`New or edited kinds of day: ${names}`],
    ['repeat', rules > 0 && plural(rules, { one: '# new or edited rule', other: '# new or edited rules' })],
    ['repeat', ruleOrder && t`The order of your rules`],
    [
      'clock',
      mornings > 0 && plural(mornings, { one: '# morning of history', other: '# mornings of history' }),
    ],
    ['calendar', calendars.length > 0 && connections(calendars)],
    ['sliders', settings && t`Your choices in Settings`],
  ];
  return lines.flatMap(([icon, text]) => (text ? { icon, text } : []));
}

const everything = () =>
  [{ icon: 'warning', text: t`All the places, rules and history that are here now` }] as const;

/** What a restore takes from this phone, and whether it can be brought back. */
export function WhatGoes({ losses, notKept }: Replacing) {
  const lines = losses ? linesOf(losses) : everything();
  return (
    <Card $gap="s" testID="backup-losses">
      {notKept && (
        <Remark icon="warning" tone="failed">
          {t(NOT_KEPT[notKept])}
        </Remark>
      )}
      <Text preset="strong">{lines.length > 0 ? t`You lose` : t`You lose nothing`}</Text>
      {lines.map(({ icon, text }) => (
        <Remark key={text} icon={icon} tone="answer">
          {text}
        </Remark>
      ))}
      {!notKept && (
        <Remark icon="undo" tone="soft">
          {t(KEPT)}
        </Remark>
      )}
    </Card>
  );
}
