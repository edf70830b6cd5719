import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { Form, GridKey, Page, Rows, SectionRow, Stack } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { daysIntoWeek } from '../../utils/format/cells';
import { givesPlace } from '../../utils/planning/kindRules';
import { markRules } from '../../utils/planning/ruleOrder';
import type { ScreenProps } from '../routes';
import { AddAndDone } from '../rules/AddAndDone';
import { MorningsPreview } from '../rules/MorningsPreview';
import { HolidaysAndDates } from './HolidaysAndDates';
import { Shifts } from './Shifts';
import { WhereYouSleep } from './WhereYouSleep';

/** The rules as people think of them. Their types and their order are one row away. */
export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const [rules, from] = [useSnapshot((snapshot) => snapshot.rules.filter(givesPlace)), useFirstMorning()];
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  // Late in the week, the rest of it counts for too little.
  const weeks = daysIntoWeek(from, useFirstWeekday()) > 3 ? 3 : 2;
  const marks = useMemo(
    () => new Map(markRules(rules, from).map((mark, index) => [rules[index]?.id, mark])),
    [rules, from],
  );
  const listing = { rules, from, markOf: (id: string) => marks.get(id) };
  return (
    <Page
      title={t`Schedule`}
      onBack={navigation.goBack}
      footer={<AddAndDone addID="rule-add" doneID="rules-done" />}
    >
      <Form compact>
        <Stack $gap="xs">
          <MorningsPreview
            from={from}
            weeks={weeks}
            untitled
            onPress={(date) => navigation.navigate('Change', { date })}
          />
          <GridKey contexts={contexts} />
        </Stack>
        <WhereYouSleep {...listing} />
        <HolidaysAndDates {...listing} />
        <Shifts />
        <Rows>
          <SectionRow
            title={t`All rules, in order`}
            value={String(rules.length)}
            onPress={() => navigation.navigate('Rules')}
            testID="schedule-rules"
          />
        </Rows>
      </Form>
    </Page>
  );
}
