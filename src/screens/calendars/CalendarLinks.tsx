import { plural, t } from '@lingui/core/macro';
import { StackActions, useNavigation, useNavigationState } from '@react-navigation/native';

import { Button, Chip, Chips, Choice, Remark } from '../../components';
import { useOwnHolidays } from '../../hooks/useDayKinds';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { comingDaysLinkedTo } from '../../utils/planning/kindsByDay';
import { readsSource } from '../../utils/planning/links';
import type { Rule } from '../../utils/planning/types';
import { markedBy } from '../../utils/planning/votes';
import { target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

/** The screens that can be making a link, and take a calendar back. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- routes
const EDITORS = ['RuleEditor', 'NewPattern', 'SavedPattern', 'DayKind'];

function marksInWords(rule: Rule, count: number | null) {
  if (!rule.enabled) return t`Switched off`;
  if (count === null) return t`Not read yet`;
  if (count === 0) return t`No event matches`;
  return plural(count, { one: 'Marks # morning', other: 'Marks # mornings' });
}

/** The links that read a calendar, each opening its rule, and the way to a new one. */
export function CalendarLinks({ sourceId: calendarSourceId }: { sourceId: string }) {
  const navigation = useNavigation<Navigation>();
  const editor = useNavigationState(({ routes }) =>
    EDITORS.find((each) => routes.some(({ name }) => name === each)),
  );
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const dayKinds = useSnapshot((snapshot) => snapshot.dayKinds);
  const [holiday] = useOwnHolidays();
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const [links, from] = [useSnapshot(({ calendars }) => calendars.links), useFirstMorning()];
  const linked = rules.filter((rule) => readsSource(rule, calendarSourceId));
  const read = links.filter(({ sourceId }) => sourceId === calendarSourceId);
  const add = () => navigation.push('RuleEditor', { calendarSourceId });

  // A second editor would leave the first one behind it.
  if (editor) {
    const goBack = () =>
      navigation.dispatch(StackActions.popTo(editor, { calendarSourceId }, { merge: true }));
    return (
      <Button label={t`Use this calendar`} height={target.least} onPress={goBack} testID="calendar-link" />
    );
  }
  if (linked.length === 0) {
    return (
      <>
        <Remark icon="info" tone="soft">{t`It changes no morning until it is linked.`}</Remark>
        <Button label={t`Link to a place`} height={target.least} onPress={add} testID="calendar-link" />
        <Chips label={t`Other links`} role="group" centred>
          <Chip
            label={t`It has my shifts`}
            onPress={() => navigation.push('DayKind', { sort: 'shift', calendarSourceId })}
            testID="calendar-link-shift"
          />
          <Chip
            label={t`It has school holidays`}
            onPress={() => navigation.push('DayKind', { sort: 'holiday', id: holiday?.id, calendarSourceId })}
            testID="calendar-link-holiday"
          />
        </Chips>
      </>
    );
  }
  return (
    <>
      {linked.map((rule) => {
        const context = contexts.find(({ id }) => id === rule.contextIds[0]);
        const dayKind = dayKinds.find(({ id }) => id === rule.dayKindIds?.[0]);
        const days = dayKind ? comingDaysLinkedTo(dayKind, rule, read, from) : markedBy(rule, read, from);
        const isRead = read.some(({ ruleId }) => ruleId === rule.id);
        return (
          <Choice
            key={rule.id}
            label={(dayKind ?? context)?.name ?? t`A deleted place`}
            colour={context?.colour}
            hint={marksInWords(rule, isRead ? days.length : null)}
            icon="next"
            accessibilityHint={t`Opens the link`}
            onPress={() =>
              dayKind
                ? navigation.push('DayKind', { id: dayKind.id, sort: dayKind.sort })
                : navigation.push('RuleEditor', { id: rule.id })
            }
            testID="calendar-link"
          />
        );
      })}
      <Button
        label={t`Add another link`}
        icon="plus"
        kind="quiet"
        height={target.least}
        onPress={add}
        testID="calendar-link-add"
      />
    </>
  );
}
