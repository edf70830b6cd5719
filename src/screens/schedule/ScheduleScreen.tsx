import { useMemo } from 'react';

import { Form, Page, Rows, SectionRow } from '../../components';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { markRules } from '../../utils/planning/ruleOrder';
import type { ScreenProps } from '../routes';
import { AddAndDone } from '../rules/AddAndDone';
import { MorningsPreview } from '../rules/MorningsPreview';
import { HolidaysAndDates } from './HolidaysAndDates';
import { WhereYouSleep } from './WhereYouSleep';

/** The rules as people think of them. Their types and their order are one row away. */
export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const [rules, from] = [useSnapshot((snapshot) => snapshot.rules), useFirstMorning()];
  const marks = useMemo(
    () => new Map(markRules(rules, from).map((mark, index) => [rules[index]?.id, mark])),
    [rules, from],
  );
  const listing = { rules, from, markOf: (id: string) => marks.get(id) };
  return (
    <Page
      title="Schedule"
      onBack={navigation.goBack}
      footer={<AddAndDone addID="rule-add" doneID="rules-done" />}
    >
      <Form compact>
        <MorningsPreview from={from} weeks={2} />
        <WhereYouSleep {...listing} />
        <HolidaysAndDates {...listing} />
        <Rows>
          <SectionRow
            title="All rules, in order"
            value={String(rules.length)}
            onPress={() => navigation.navigate('Rules')}
            testID="schedule-rules"
          />
        </Rows>
      </Form>
    </Page>
  );
}
