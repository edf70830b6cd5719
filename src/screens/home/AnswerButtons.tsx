import { useNavigation } from '@react-navigation/native';

import { Button, Row } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { space, target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';
import { UndoButton } from './UndoButton';

const SHARING = { flexGrow: 1, flexBasis: 96, paddingHorizontal: space.s };
const SLIM = { kind: 'plain', height: target.least, style: { paddingHorizontal: space.s } } as const;

export function AnswerButtons({ date, submit }: { date: string; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hasRules = useSnapshot(({ rules }) => rules.length > 0);

  function answer(contextId: string | null) {
    haptics.choose();
    void submit({ type: 'change', date, parts: contextId ? { contextId } : { isOff: true } });
  }

  return (
    <>
      <Row $wrap style={{ alignItems: 'stretch' }}>
        {contexts.map(({ id, name, colour }) => (
          <Button
            key={id}
            label={name}
            tone={colour}
            height={target.answer}
            style={SHARING}
            onPress={() => answer(id)}
            testID={`answer-${name}`}
          />
        ))}
      </Row>
      <Row $wrap style={{ gap: 0, justifyContent: 'space-evenly' }}>
        <Button label="No alarm" {...SLIM} onPress={() => answer(null)} testID="home-no-alarm" />
        <Button
          label="Other time"
          {...SLIM}
          onPress={() => navigation.navigate('Change', { date })}
          testID="home-override"
        />
        <UndoButton date={date} submit={submit} {...SLIM} />
        {!hasRules && (
          <Button label="Add a pattern" {...SLIM} onPress={() => navigation.navigate('Patterns')} />
        )}
      </Row>
    </>
  );
}
