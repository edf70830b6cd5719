import { View } from 'react-native';

import { Note, Remark } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { ruleTitle } from '../../utils/format/rules';
import type { CalendarInputs, Rule } from '../../utils/planning/types';

const NAMED = 3;

const someOf = (names: string[]) =>
  names.slice(0, NAMED).join(', ') + (names.length > NAMED ? ` and ${names.length - NAMED} more` : '');

interface Props {
  /** The repeating rules that a new pattern takes the place of. */
  replaced: Rule[];
  /** All the rules, once it is saved. */
  rules: Rule[];
  calendars: CalendarInputs;
}

/** Which mornings saving the pattern changes. */
export function PatternChanges({ replaced, rules, calendars }: Props) {
  const changes = useChangedMornings({ rules, calendars });
  const titles = someOf(replaced.map((rule) => `“${ruleTitle(rule)}”`));
  return (
    <View aria-live="polite" testID="pattern-changes">
      {replaced.length > 0 ? (
        <Note>{`This replaces ${titles}. Breaks, dates, calendar links and your changes to single mornings stay.\n${changes}`}</Note>
      ) : (
        <Remark icon="info" tone="soft">
          {changes}
        </Remark>
      )}
    </View>
  );
}
