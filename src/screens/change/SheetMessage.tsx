import { select, t } from '@lingui/core/macro';
import { View } from 'react-native';

import { ErrorText, Text } from '../../components';
import type { Change } from '../../hooks/useChange';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { capitalise, nightOf, shortDate } from '../../utils/format/dates';
import { reasonWords } from '../../utils/format/reasons';
import { contextIdOf, ringMinutes, usualPlan } from '../../utils/planning/plans';
import { formatTime } from '../../utils/planning/time';

import { typePresets } from '../../utils/theme/theme';

/** Room for two lines is always kept, so that a new message does not move the dial. */
const ROOM = {
  minHeight: 2 * typePresets.body.line,
  justifyContent: 'center',
  alignItems: 'center',
} as const;

function afterNight(morning: string, today: string) {
  const { when, weekday, date } = nightOf(morning, today);
  return select(when, {
    lastNight: 'After last night',
    tonight: 'After tonight',
    thisWeek: `After ${weekday} night`,
    other: `After the night of ${date}`,
  });
}

function usualWake(place: string | undefined, minutes: number | null, hour12: boolean) {
  if (minutes === null) return place ? t`usually ${place} no alarm` : t`usually no alarm`;
  const time = formatTime(minutes, hour12);
  return place ? t`usually ${place} ${time}` : t`usually ${time}`;
}

/** The one thing that the sheet most needs to say: a refusal, why nothing rings, why it asks, or what is usual. */
export function SheetMessage({ change }: { change: Change }) {
  const { date, plan, preview, errors, isSwitchedOff, otherDates } = change;
  const first = useFirstMorning();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const today = useSnapshot(({ now }) => now.date);
  const error = errors.form ?? errors.day ?? errors.time;

  function warning() {
    if (otherDates.length > 0) {
      return t`These days without a shift change too: ${{ dates: otherDates.map(shortDate).join(', ') }}`;
    }
    if (preview.kind === 'off' && !isSwitchedOff) {
      if (preview.reason.code === 'dayKind')
        return t`This kind of day has no alarm. Enter a time to be woken.`;
      return preview.inBreak?.wake === 'off'
        ? t`This break has no alarm. Enter a time to be woken.`
        : t`This weekday is off there. Enter a time to be woken.`;
    }
    const { code } = plan.reason;
    const isTelling = code === 'alarmKept' || (plan.kind === 'ask' && code !== 'noRule');
    return isTelling && date >= first ? reasonWords(plan, { contexts, hour12 }) : null;
  }

  function usually() {
    if (date < first) return capitalise(t`${{ date: shortDate(first) }} keeps its own alarm`);
    const [usual, night] = [usualPlan(plan), afterNight(date, today)];
    if (usual.kind === 'ask') return night;
    const place = contexts.find(({ id }) => id === contextIdOf(usual))?.name;
    return `${night} · ${usualWake(place, ringMinutes(usual), hour12)}`;
  }

  return (
    <View style={ROOM}>
      {error ? (
        <ErrorText message={error} />
      ) : (
        <Text preset="caption" tone={warning() ? 'answer' : 'soft'} centred>
          {warning() ?? usually()}
        </Text>
      )}
    </View>
  );
}
