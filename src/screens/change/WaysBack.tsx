import { t } from '@lingui/core/macro';

import { Button, Row } from '../../components';
import type { Change } from '../../hooks/useChange';
import { undoLabel } from '../../utils/format/changes';
import { shortDate } from '../../utils/format/dates';
import { space, target } from '../../utils/theme/theme';

const LINK = { kind: 'plain', height: target.least, style: { paddingHorizontal: space.s } } as const;

/** Undo, Put back and Put both back, as far as the morning has them. */
export function WaysBack({ change: { stored, takeBack }, close }: { change: Change; close: () => void }) {
  if (!stored) return null;
  const { undo, canPutBack, swappedWith } = stored;
  const pressing = (way: Parameters<typeof takeBack>[0]) => async () => (await takeBack(way)) && close();
  return (
    <Row $wrap style={{ gap: 0, justifyContent: 'space-evenly' }}>
      {undo && (
        <Button
          {...LINK}
          label={undoLabel(undo)}
          icon="undo"
          onPress={pressing('undo')}
          testID="override-undo"
        />
      )}
      {canPutBack && (
        <Button
          {...LINK}
          label={t({ message: 'Put back', comment: 'Returns a changed morning to its usual plan' })}
          onPress={pressing('putBack')}
          testID="override-put-back"
        />
      )}
      {swappedWith && (
        <Button
          {...LINK}
          label={t`Put both back, with ${{ date: shortDate(swappedWith) }}`}
          onPress={pressing('putBothBack')}
          testID="override-put-both-back"
        />
      )}
    </Row>
  );
}
