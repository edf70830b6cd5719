import { Button, Card, ContextName, Dialog, Fill, Remark, Row, Text } from '../../components';
import { useHour12 } from '../../hooks/useBackup';
import type { Offer, Restoring } from '../../hooks/useBackupRestore';
import { phoneReport, useAppState } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { counted, fullDate } from '../../utils/format/dates';
import { hasParts } from '../../utils/planning/changes';
import { formatTime } from '../../utils/planning/time';
import { WhatGoes } from './WhatGoes';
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
      <Text preset="strong">You get</Text>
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
        >{`${counted(calendarSources.length, 'calendar')} to connect again: ${calendarSources.map(calendarName).join(', ')}`}</Remark>
      )}
    </Card>
  );
}

/** Says what the chosen backup holds, when it was made and what on this phone it would cost, and asks. */
export function RestoreQuestion({ offer, restore, decline }: Restoring) {
  const hour12 = useHour12();
  const wasOn = useAppState(({ snapshot }) => snapshot?.settings.backupOn);
  if (!offer) return null;
  const { made, replacing, bringsBack } = offer;
  const when = made && whenMade(made, hour12);
  const words = bringsBack
    ? { title: 'Bring this data back?', subtitle: `Replaced ${when}`, confirm: 'Bring it back' }
    : {
        title: 'Restore this backup?',
        subtitle: when ? `Made ${when}` : 'It does not say when it was made',
        confirm: replacing ? 'Replace and restore' : 'Restore',
      };
  return (
    <Dialog
      title={words.title}
      subtitle={words.subtitle}
      onClose={decline}
      actions={
        <Button
          label={words.confirm}
          tone={replacing ? 'failed' : 'soft'}
          onPress={() => {
            decline();
            restore(offer);
          }}
          testID="confirm"
        />
      }
    >
      {replacing ? (
        <WhatGoes {...replacing} />
      ) : (
        <Text tone="soft">
          You carry on with its places, rules and history, and your alarm is set from them.
        </Text>
      )}
      <Contents contents={offer.contents} hour12={hour12} />
      {offer.backupOn && !wasOn && <Text tone="soft">Automatic backup will be on, as it was before.</Text>}
    </Dialog>
  );
}
