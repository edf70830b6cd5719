import { t } from '@lingui/core/macro';

import { Fill, IconButton, Row, Spoken, Text } from '../../components';
import { nightAndMorning } from '../../utils/format/dates';
import { target } from '../../utils/theme/theme';

interface Props {
  /** The morning that has been tapped so far. */
  first?: string;
  onUndo: () => void;
  onCancel: () => void;
}

/** Says which end of a span of mornings to tap next. */
export function SpanPrompt({ first, onUndo, onCancel }: Props) {
  const step = first ? t`Tap the last morning` : t`Tap the first morning`;
  const detail = first ? nightAndMorning(first) : t`For a single day, tap it twice`;
  return (
    <Row $gap="xs" testID="month-prompt">
      {first ? (
        <IconButton
          icon="undo"
          label={t`Choose another first morning`}
          onPress={onUndo}
          testID="month-undo"
        />
      ) : (
        <IconButton icon="close" label={t`Cancel`} onPress={onCancel} testID="month-cancel" />
      )}
      <Fill style={{ marginRight: target.least }}>
        <Spoken label={`${step}. ${detail}`}>
          <Text preset="strong" centred>
            {step}
          </Text>
          <Text preset="caption" tone="soft" centred>
            {detail}
          </Text>
        </Spoken>
      </Fill>
    </Row>
  );
}
