import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent } from 'react';

import { Chip, Chips, Choice, Field, Input } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { useCalendarHandedBack } from '../calendars/useCalendarHandedBack';
import { useOpenCalendars } from '../calendars/useOpenCalendars';
import { KindLinkOutcome } from './KindLinkOutcome';
import type { KindEditor } from './useKindEditor';

const keywordWords = () => ({
  shift: { label: t`The title begins with`, hint: t`An event counts for the day on which it starts.` },
  holiday: {
    label: t`Keyword in the title (optional)`,
    hint: t`An all-day event counts for each of its dates.`,
  },
});

/** The one calendar that gives a kind its mornings, and which of its events do. */
export function KindLinkFields({ editor }: { editor: KindEditor }) {
  const { draft, errors, change, edit } = editor;
  const sources = useSnapshot(({ calendarSources }) => calendarSources);
  const { isUnlocked, open } = useOpenCalendars();
  const choose = (calendarSourceId: string) => change({ calendarSourceId }, 'keyword');
  const words = keywordWords()[draft.sort];
  useCalendarHandedBack(choose);
  // An only calendar needs no choosing, also when it was connected from here and left by Back.
  const only = draft.calendarSourceId === null && sources.length === 1 ? sources[0]?.id : undefined;
  const take = useEffectEvent(choose);
  useEffect(() => {
    if (only) take(only);
  }, [only]);
  return (
    <>
      <Field label={t`Calendar`} error={errors.calendarSourceId}>
        {sources.length === 0 ? (
          <Choice
            label={t`Connect a calendar`}
            leadingIcon="calendar"
            icon={isUnlocked ? 'next' : 'lock'}
            onPress={open}
            testID="kind-connect"
          />
        ) : (
          <Chips label={t`Calendar`}>
            {sources.map((source) => (
              <Chip
                key={source.id}
                label={calendarName(source)}
                selected={source.id === draft.calendarSourceId}
                onPress={() => choose(source.id)}
                testID={`kind-calendar-${source.title}`}
              />
            ))}
            <Chip label={t`Another calendar…`} onPress={open} testID="kind-connect" />
          </Chips>
        )}
      </Field>
      <Field {...words} error={errors.keyword}>
        <Input
          aria-label={words.label}
          placeholder={t`Every event`}
          autoCapitalize="none"
          autoCorrect={false}
          value={draft.keyword}
          invalid={Boolean(errors.keyword)}
          onChangeText={(keyword) => change({ keyword })}
          testID="kind-keyword"
        />
      </Field>
      {edit && <KindLinkOutcome {...editor} edit={edit} />}
    </>
  );
}
