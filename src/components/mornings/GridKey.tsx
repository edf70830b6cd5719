import type { Place } from '../../utils/format/cells';
import { shapeOf } from '../../utils/format/stays';
import { space } from '../../utils/theme/theme';
import { Row } from '../layout/boxes';
import { Text } from '../layout/Text';

/** Names the shapes, for the bands that are too short for a name. */
export function GridKey({ contexts }: { contexts: Place[] }) {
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
    </Row>
  );
}
