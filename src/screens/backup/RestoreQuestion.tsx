import { plural, t } from '@lingui/core/macro';

import { Button, Card, ContextName, Dialog, Fill, Remark, Row, Text } from '../../components';
import { useHour12 } from '../../hooks/useBackup';
import type { Offer, Restoring } from '../../hooks/useBackupRestore';
import { phoneReport, useAppState } from '../../hooks/useSnapshot';
import { calendarName } from '../../utils/format/calendars';
import { fullDate } from '../../utils/format/dates';
import { hasParts } from '../../utils/planning/changes';
import { hasLink } from '../../utils/planning/links';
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
  const [ruleCount, count] = [rules.length, mornings.count];
  const date = mornings.last && fullDate(mornings.last);
  const [calendarCount, names] = [calendarSources.length, calendarSources.map(calendarName).join(', ')];
  return (
    <Card $gap="s" testID="backup-contents">
      <Text preset="strong">{t`You get`}</Text>
      {contexts.map(({ id, name, colour, defaultWake }) => (
        <Row key={id}>
          <Fill>
            <ContextName name={name} colour={colour} />
          </Fill>
          <Text preset="caption">{formatTime(defaultWake, hour12)}</Text>
        </Row>
      ))}
      <Remark icon="repeat" tone="soft">
        {plural(ruleCount, { one: '# rule', other: '# rules' })}
      </Remark>
      {changed > 0 && (
        <Remark icon="calendar" tone="soft">
          {plural(changed, { one: '# changed morning ahead', other: '# changed mornings ahead' })}
        </Remark>
      )}
      <Remark icon="clock" tone="soft">
        {date
          ? plural(count, {
              one: `# morning of history, up to ${date}`,
              other: `# mornings of history, up to ${date}`,
            })
          : t`No history yet`}
      </Remark>
      {calendarSources.length > 0 && (
        <Remark icon="warning" tone="answer">
          {plural(calendarCount, {
            one: `# calendar to connect again: ${names}`,
            other: `# calendars to connect again: ${names}`,
          })}
        </Remark>
      )}
      {rules.some((rule) => rule.enabled && hasLink(rule)) && calendarSources.length > 0 && (
        <Remark icon="warning" tone="failed">
          {t`Until then, no shift, holiday or place comes from a calendar, so your next alarm may be wrong.`}
        </Remark>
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
  const dateAndTime = made ? whenMade(made, hour12) : '';
  const words = bringsBack
    ? { title: t`Bring this data back?`, subtitle: t`Replaced ${dateAndTime}`, confirm: t`Bring it back` }
    : {
        title: t`Restore this backup?`,
        subtitle: made ? t`Made ${dateAndTime}` : t`It does not say when it was made`,
        confirm: replacing ? t`Replace and restore` : t({ message: 'Restore', context: 'a backup' }),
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
        <Text tone="soft">{t`You carry on with its places, rules and history, and your alarm is set from them.`}</Text>
      )}
      <Contents contents={offer.contents} hour12={hour12} />
      {offer.backupOn && !wasOn && (
        <Text tone="soft">{t`Automatic backup will be on, as it was before.`}</Text>
      )}
    </Dialog>
  );
}
