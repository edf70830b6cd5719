import { t } from '@lingui/core/macro';

import type { Place } from '../../utils/format/cells';
import { shapeOf } from '../../utils/format/stays';
import type { DayKindSort } from '../../utils/planning/types';
import { space } from '../../utils/theme/theme';
import { Row } from '../layout/boxes';
import { Text } from '../layout/Text';
import { DateMark } from './DateMark';

/** Names the shapes, for the bands that are too short for a name, and the marks of kinds of day. */
export function GridKey({ contexts, sorts = [] }: { contexts: Place[]; sorts?: DayKindSort[] }) {
  return (
    <Row $wrap aria-hidden style={{ rowGap: 0, columnGap: space.m }}>
      {contexts.map(({ id, name, colour }) => (
        <Text key={id} preset="caption" numberOfLines={1}>
          <Text preset="caption" tone={colour}>
            {shapeOf(id, contexts)}
          </Text>
          {` ${name}`}
        </Text>
      ))}
      {sorts.map((sort) => (
        <Row key={sort} $gap="xs">
          <DateMark mark={sort} />
          <Text preset="caption">
            {sort === 'shift'
              ? t({ message: 'Shift', comment: 'A work shift' })
              : t({ message: 'Holiday', comment: 'A day off: a public or school holiday' })}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
