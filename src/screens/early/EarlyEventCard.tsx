import { t } from '@lingui/core/macro';

import { Button, Card, ErrorText, Remark, Row } from '../../components';
import { useEarlyEvent } from '../../hooks/useEarlyEvent';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { EarlyEvent } from '../../utils/planning/earlyEvents';
import { target } from '../../utils/theme/theme';

const BUTTON = { height: target.least, style: { flexGrow: 1 } };

export function EarlyEventCard({ event }: { event: EarlyEvent }) {
  const { start: time, wakeTime, refusal, wake, keep } = useEarlyEvent(event);
  return (
    <Card $gap="s" testID="early-event">
      <Remark icon="calendar" tone="answer">{t`Your first event starts at ${time}.`}</Remark>
      <ErrorText message={refusal} />
      <Row $wrap>
        {wakeTime && (
          <Button
            {...BUTTON}
            label={t`Wake at ${wakeTime}`}
            kind="outlined"
            tone="answer"
            onPress={wake}
            testID="early-wake"
          />
        )}
        <Button
          {...BUTTON}
          label={t({ message: 'Keep', comment: 'A short button: keep it as it is' })}
          aria-label={t`Keep the alarm as it is`}
          kind="quiet"
          onPress={keep}
          testID="early-keep"
        />
      </Row>
    </Card>
  );
}

/** For Home's morning. */
export function NextEarlyEvent() {
  const event = useSnapshot(({ earlyEvents: [first], morning }) =>
    first?.date === morning?.date ? first : undefined,
  );
  return event && <EarlyEventCard key={event.date} event={event} />;
}
