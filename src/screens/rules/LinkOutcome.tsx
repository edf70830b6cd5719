import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { Remark } from '../../components';
import { alreadyLinked, type TriedLink } from '../../hooks/useCalendarLink';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { shortDate } from '../../utils/format/dates';
import { linkMarkWords } from '../../utils/format/rules';
import { dateOf, dayNumber } from '../../utils/planning/days';
import { hasLink } from '../../utils/planning/links';
import { MORNINGS_AHEAD, type Plan, type Rule } from '../../utils/planning/types';
import { markedBy, markLink } from '../../utils/planning/votes';

export function markedWords(days: number[]) {
  const [count, date] = [days.length, shortDate(dateOf(days[0] ?? 0))];
  return plural(count, {
    one: `Events mark # morning, from ${date}.`,
    other: `Events mark # mornings, from ${date}.`,
  });
}

function marksInWords(days: number[], from: string, plans: Plan[]) {
  const count = days.filter((day) => plans[day - dayNumber(from)]?.candidates).length;
  const asking = t({ message: `The app will ask about ${count}.`, comment: 'A number of mornings' });
  return count > 0 ? `${markedWords(days)} ${asking}` : markedWords(days);
}

/** What keeps the link from marking its mornings, once its calendars have answered. */
export function linkWarning(rule: Rule, link: TriedLink, from: string, isUnlocked: boolean) {
  const mark = markLink(rule, link.calendars, from);
  const markWords =
    mark === 'needsMeaning' ? t`All-day events match. Choose what they mean.` : mark && linkMarkWords(mark);
  const locked = isUnlocked ? null : t`Calendars are read only with the subscription.`;
  const duplicate = link.duplicateId && alreadyLinked();
  return link.isReading ? null : (duplicate ?? link.error ?? locked ?? markWords);
}

/** Which mornings the rule's link marks, or why it marks none. `rules` is the list with it saved. */
export function LinkOutcome({ rule, rules, link }: { rule: Rule; rules: Rule[]; link: TriedLink }) {
  const [preview, from] = [usePreview(), useFirstMorning()];
  const isUnlocked = useSnapshot(({ unlocked }) => unlocked.calendars);
  if (!hasLink(rule)) return null;
  const { calendars } = link;
  const warning = linkWarning(rule, link, from, isUnlocked);
  const marks = () =>
    marksInWords(
      markedBy(rule, calendars.links, from),
      from,
      preview.plans(from, MORNINGS_AHEAD, { rules, calendars }),
    );
  return (
    <View aria-live="polite" testID="rule-link-outcome">
      <Remark icon={warning ? 'warning' : 'calendar'} tone={warning ? 'answer' : 'soft'}>
        {link.isReading ? t`Reading your calendar…` : (warning ?? marks())}
      </Remark>
    </View>
  );
}
