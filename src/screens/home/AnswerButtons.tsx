import { useNavigation } from '@react-navigation/native';

import { Button, Choice, Row } from '../../components';
import { haptics } from '../../hooks/haptics';
import { type HomeMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { weekdayOfDate } from '../../utils/planning/days';
import { wakeOn } from '../../utils/planning/planMorning';
import { formatWake } from '../../utils/planning/time';
import { target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

export function AnswerButtons({ morning, submit }: { morning: HomeMorning; submit: Submit }) {
  const { date } = morning;
  const navigation = useNavigation<Navigation>();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const hasRules = useSnapshot(({ rules }) => rules.length > 0);

  function answer(contextId: string | null) {
    haptics.choose();
    void submit({ type: 'decide', decision: { date, source: 'prompt', contextId, wakeMinutes: null } });
  }

  return (
    <>
      {contexts.map((context) => (
        <Choice
          key={context.id}
          label={context.name}
          colour={context.colour}
          value={formatWake(wakeOn(context, weekdayOfDate(date)), hour12)}
          height={target.answer}
          onPress={() => answer(context.id)}
          testID={`answer-${context.name}`}
        />
      ))}
      <Row $wrap style={{ gap: 0, justifyContent: 'space-evenly' }}>
        <Button label="No alarm" kind="plain" onPress={() => answer(null)} testID="home-no-alarm" />
        <Button
          label="Other time"
          kind="plain"
          onPress={() => navigation.navigate('Override', morning)}
          testID="home-override"
        />
      </Row>
      {!hasRules && (
        <Button label="Add your rotation" icon="repeat" onPress={() => navigation.navigate('Rules')} />
      )}
    </>
  );
}
