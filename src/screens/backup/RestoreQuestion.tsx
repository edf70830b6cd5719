import { Button, Card, ContextName, Dialog, Fill, Remark, Row, Text } from '../../components';
import type { Offer, Restoring } from '../../hooks/useBackupRestore';
import { phoneReport, useAppState } from '../../hooks/useSnapshot';
import { counted, fullDate } from '../../utils/format/dates';
import { hasParts } from '../../utils/planning/changes';
import { formatTime } from '../../utils/planning/time';
import { whenMade } from './words';

function Contents({ contents, hour12 }: Pick<Offer, 'contents'> & { hour12: boolean }) {
  const { contexts, rules, changes, mornings, calendarSources } = contents;
  const today = useAppState((state) => phoneReport(state)?.now.date ?? '');
  const changed = new Set(
    changes
      .filter(hasParts)
      .map(({ date }) => date)
      .filter((date) => date > today),
  ).size;
  return (
    <Card $gap="s" testID="backup-contents">
      {contexts.map(({ id, name, colour, defaultWake }) => (
        <Row key={id}>
          <Fill>
            <ContextName name={name} colour={colour} />
          </Fill>
          <Text preset="caption">{formatTime(defaultWake, hour12)}</Text>
        </Row>
      ))}
      <Remark icon="repeat" tone="soft">
        {counted(rules.length, 'rule')}
      </Remark>
      {changed > 0 && (
        <Remark icon="calendar" tone="soft">{`${counted(changed, 'changed morning')} ahead`}</Remark>
      )}
      <Remark icon="clock" tone="soft">
        {mornings.last
          ? `${counted(mornings.count, 'morning')} of history, up to ${fullDate(mornings.last)}`
          : 'No history yet'}
      </Remark>
      {calendarSources.length > 0 && (
        <Remark
          icon="warning"
          tone="answer"
        >{`${counted(calendarSources.length, 'calendar')} to connect again: ${calendarSources.map(({ title }) => title).join(', ')}`}</Remark>
      )}
    </Card>
  );
}

/** Says what the chosen backup holds and when it was made, and asks. */
export function RestoreQuestion({ offer, restore, decline }: Restoring) {
  const hour12 = useAppState((state) => phoneReport(state)?.hour12 ?? false);
  const replacesData = useAppState(({ snapshot }) => snapshot?.contexts.length !== 0);
  const wasOn = useAppState(({ snapshot }) => snapshot?.settings.backupOn);
  if (!offer) return null;
  const effects = [
    replacesData
      ? 'It replaces all the places, rules and history that are here now, and the alarm follows it.'
      : 'You carry on with its places, rules and history, and your alarm is set from them.',
    offer.backupOn && !wasOn && 'Automatic backup will be on, as it was before.',
  ];
  return (
    <Dialog
      title="Restore this backup?"
      subtitle={offer.made ? `Made ${whenMade(offer.made, hour12)}` : 'It does not say when it was made'}
      onClose={decline}
      actions={
        <Button
          label={replacesData ? 'Replace and restore' : 'Restore'}
          tone={replacesData ? 'failed' : 'soft'}
          onPress={() => {
            decline();
            restore(offer);
          }}
          testID="confirm"
        />
      }
    >
      <Text tone="soft">{effects.filter(Boolean).join(' ')}</Text>
      <Contents contents={offer.contents} hour12={hour12} />
    </Dialog>
  );
}
