import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button, ErrorText, Row } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { faultWords } from '../../utils/format/faults';
import { MAX_RULES } from '../../utils/planning/validation';
import type { Navigation } from '../routes';

const HALF_OR_MORE = { minWidth: '49%', flexShrink: 1 } as const;
const GROWS = { flexGrow: 1 };

/** The footer of the schedule and of the ordered list. */
export function AddAndDone({ addID, doneID }: { addID: string; doneID: string }) {
  const navigation = useNavigation<Navigation>();
  const isFull = useSnapshot(({ rules }) => rules.length >= MAX_RULES);
  const [wasRefused, setWasRefused] = useState(false);
  const add = () => (isFull ? setWasRefused(true) : navigation.navigate('RuleType'));
  return (
    <>
      {wasRefused && isFull && <ErrorText message={faultWords('tooManyRules')} />}
      <Row style={{ alignItems: 'stretch' }}>
        <Button
          label={t`Add rule`}
          icon="plus"
          kind="quiet"
          onPress={add}
          style={HALF_OR_MORE}
          testID={addID}
        />
        <Button label={t`Done`} onPress={() => navigation.popTo('Home')} style={GROWS} testID={doneID} />
      </Row>
    </>
  );
}
