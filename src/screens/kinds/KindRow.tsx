import { useNavigation } from '@react-navigation/native';

import { Row, SectionRow, Text } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { kindWakeWords } from '../../utils/format/kindWakes';
import { shapeOf } from '../../utils/format/stays';
import { hasLink } from '../../utils/planning/links';
import type { DayKind } from '../../utils/planning/types';
import type { Navigation } from '../routes';
import { RuleRemarks } from '../rules/RuleLines';

/** A kind with its wake at each place and its calendar link. It opens the kind's editor. */
export function KindRow({ dayKind: { id, name, sort, wakes } }: { dayKind: DayKind }) {
  const navigation = useNavigation<Navigation>();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const words = useSnapshot(({ hour12 }) => contexts.map((place) => kindWakeWords(wakes[place.id], hour12)));
  const link = useSnapshot(({ rules }) => rules.find((rule) => hasLink(rule) && rule.dayKindIds?.[0] === id));
  const isSameEverywhere = new Set(words).size === 1;
  return (
    <SectionRow
      title={name}
      detail={isSameEverywhere ? words[0] : undefined}
      onPress={() => navigation.push('DayKind', { id, sort })}
      testID={`kind-${name}`}
    >
      {!isSameEverywhere &&
        contexts.map((place, index) => (
          <Row key={place.id} $gap="xs" style={{ alignItems: 'flex-start' }}>
            <Text aria-hidden preset="caption" tone={place.colour} style={{ flexShrink: 0 }}>
              {shapeOf(place.id, contexts)}
            </Text>
            <Text preset="caption" tone="soft">{`${place.name} · ${words[index]}`}</Text>
          </Row>
        ))}
      {link && <RuleRemarks rule={link} mark={null} />}
    </SectionRow>
  );
}
