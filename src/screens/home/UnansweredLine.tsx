import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Dialog, Icon, Text, Touchable } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatTime } from '../../utils/planning/time';
import { space } from '../../utils/theme/theme';
import { unansweredTitle, UnansweredField } from '../settings/UnansweredField';

/** The target reaches into the gaps around the line, so that Home grows by little more than its words. */
const LINE = {
  flexDirection: 'row',
  alignItems: 'center',
  alignSelf: 'center',
  gap: space.xs,
  maxWidth: '100%',
  marginVertical: -12,
} as const;

/** What happens if the question goes unanswered. It leads to the setting for that. */
export function UnansweredLine({ date }: { date: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const time = useSnapshot(({ alarm, hour12 }) =>
    alarm?.date === date ? formatTime(alarm.shownMinutes, hour12) : null,
  );
  const close = () => setIsOpen(false);
  return (
    <>
      <Touchable
        style={LINE}
        accessibilityHint={t`Changes what happens with no answer`}
        onPress={() => setIsOpen(true)}
        testID="home-unanswered"
      >
        <Text preset="caption" tone="soft" centred>
          {time ? t`Rings at ${time} if you don’t answer` : t`No alarm until you answer`}
        </Text>
        <Icon name="next" tone="soft" size={16} />
      </Touchable>
      {isOpen && (
        <Dialog
          title={unansweredTitle()}
          subtitle={t`For every morning that asks`}
          onClose={close}
          actions={null}
        >
          <UnansweredField isLabelled={false} onSaved={close} />
        </Dialog>
      )}
    </>
  );
}
