import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button, Chip, Chips, Choice, Field, Input, Stack } from '../../components';
import type { TriedLink } from '../../hooks/useCalendarLink';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { weekdaySpan } from '../../utils/format/dates';
import { meaningName } from '../../utils/format/rules';
import { dateOf, dayNumber, modulo, weekdayOf } from '../../utils/planning/days';
import { hasLink } from '../../utils/planning/links';
import { ALL_DAY_MEANINGS } from '../../utils/planning/types';
import { firstAllDayStay } from '../../utils/planning/votes';
import { useCalendarHandedBack } from '../calendars/useCalendarHandedBack';
import { useOpenCalendars } from '../calendars/useOpenCalendars';
import type { Navigation } from '../routes';
import { unansweredTitle, UnansweredField } from '../settings/UnansweredField';
import type { FieldsProps } from './editorDraft';

const FRIDAY = 5;

/** The children say what the link finds, and stand under the keyword. */
type Props = FieldsProps & { link: TriedLink; children?: ReactNode };

const spanOf = (first: number, last: number) => weekdaySpan(dateOf(first), dateOf(last));
const wakeThere = (dates: string) => t`Wake there ${dates}`;

/** The choice is shown on the link's next all-day event, or failing one, on the coming weekend. */
function AllDayMeaning({ draft, errors, change, link }: Props) {
  const from = useFirstMorning();
  const friday = dayNumber(from) + modulo(FRIDAY - weekdayOf(dayNumber(from)), 7);
  const stay = firstAllDayStay(draft, link.calendars.links, from);
  const [first, last] = stay ?? [friday, friday + 2];
  const dates = spanOf(first, last);
  const mornings = {
    mornings: wakeThere(dates),
    nights: wakeThere(spanOf(first + 1, last + 1)),
    handovers: first < last ? wakeThere(spanOf(first + 1, last)) : t`One day has no night, so the app asks`,
  };
  const label = t`What an all-day event means`;
  return (
    <Field
      label={label}
      hint={stay ? t`Your next one is ${dates}.` : t`None matches yet. Suppose one were ${dates}.`}
      error={errors.allDay}
    >
      <Stack $gap="xs" role="radiogroup" aria-label={label}>
        {ALL_DAY_MEANINGS.map((meaning) => (
          <Choice
            key={meaning}
            label={meaningName(meaning)}
            hint={mornings[meaning]}
            selected={draft.allDay === meaning}
            onPress={() => change({ allDay: meaning })}
            testID={`rule-allday-${meaning}`}
          />
        ))}
      </Stack>
    </Field>
  );
}

function OpenLinkFields(props: Props) {
  const { draft, errors, change, link } = props;
  const navigation = useNavigation<Navigation>();
  const sources = useSnapshot(({ calendarSources }) => calendarSources);
  const { isUnlocked, open } = useOpenCalendars();
  const isLinkAlone = draft.type === 'calendar';
  const choose = (calendarSourceId: string | null) => change({ calendarSourceId }, 'keyword', 'contextIds');
  const chosen = draft.calendarSourceId ?? null;
  useCalendarHandedBack(choose);
  const { duplicateId } = link;
  const showsKeyword =
    isLinkAlone || sources.length > 0 || typeof draft.keyword === 'string' || chosen !== null;
  return (
    <>
      <Field label={t`Calendar`} error={errors.calendarSourceId}>
        {(sources.length > 0 || chosen !== null) && (
          <Chips label={t`Calendar`}>
            <Chip
              label={
                isLinkAlone || hasLink({ keyword: draft.keyword })
                  ? t`Any calendar`
                  : t({ message: 'None', context: 'no calendar' })
              }
              selected={chosen === null}
              onPress={() => choose(null)}
              testID="rule-calendar-any"
            />
            {sources.map((source) => (
              <Chip
                key={source.id}
                label={calendarName(source)}
                selected={source.id === chosen}
                onPress={() => choose(source.id)}
                testID={`rule-calendar-${source.title}`}
              />
            ))}
          </Chips>
        )}
        {sources.length === 0 && (
          <Choice
            label={t`Connect a calendar`}
            leadingIcon="calendar"
            icon={isUnlocked ? 'next' : 'lock'}
            onPress={open}
            testID="rule-connect"
          />
        )}
      </Field>
      {showsKeyword && (
        <Field
          label={chosen || !isLinkAlone ? t`Keyword in the title (optional)` : t`Keyword in the title`}
          error={errors.keyword}
        >
          <Input
            aria-label={t`Keyword in the title`}
            placeholder={
              chosen
                ? t`Every event`
                : t({ message: 'Such as: kids', comment: 'Example of a word in calendar event titles' })
            }
            autoCapitalize="none"
            autoCorrect={false}
            value={draft.keyword ?? ''}
            invalid={Boolean(errors.keyword)}
            onChangeText={(keyword) => change({ keyword }, 'contextIds')}
            testID="rule-keyword"
          />
        </Field>
      )}
      {props.children}
      {duplicateId && (
        <Button
          label={t`Open the existing link`}
          kind="outlined"
          tone="answer"
          onPress={() => navigation.replace('RuleEditor', { id: duplicateId })}
          testID="rule-link-existing"
        />
      )}
      {(isLinkAlone || hasLink(draft)) && (
        <>
          <AllDayMeaning {...props} />
          <Field
            label={unansweredTitle()}
            hint={t`The app asks when an event and a rule disagree. This is for all questions, and saves at once.`}
          >
            <UnansweredField isLabelled={false} />
          </Field>
        </>
      )}
    </>
  );
}

/** Which calendar events mark the rule's place. A rule that needs no link keeps them behind a closed row. */
export function LinkFields(props: Props) {
  const { draft, errors } = props;
  const [isOpen, setIsOpen] = useState(false);
  // Neither a link nor its error is ever out of sight.
  const mustBeOpen = hasLink(draft) || Boolean(errors.calendarSourceId ?? errors.keyword);
  if (mustBeOpen && !isOpen) setIsOpen(true);
  if (draft.type === 'calendar') return <OpenLinkFields {...props} />;
  return (
    <>
      <Choice
        label={t`Calendar link`}
        hint={t`Matching events mark this place too, on any day`}
        leadingIcon="calendar"
        icon={mustBeOpen ? undefined : isOpen ? 'up' : 'down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        testID="rule-link"
      />
      {isOpen && <OpenLinkFields {...props} />}
    </>
  );
}
