import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { Button, Card, Remark, Text } from '../../components';
import { usePreview } from '../../hooks/usePreview';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { laterOrSilent } from '../../utils/format/kindOutcomes';
import { comingDaysLinkedTo } from '../../utils/planning/kindsByDay';
import { MORNINGS_AHEAD } from '../../utils/planning/types';
import { target } from '../../utils/theme/theme';
import { linkWarning, markedWords } from '../rules/LinkOutcome';
import type { KindEditor } from './useKindEditor';

const AT_FIRST = 6;

type Props = Pick<KindEditor, 'draft' | 'link' | 'ruleId'> & { edit: NonNullable<KindEditor['edit']> };

/** Which mornings a kind's link finds. Those that it silences or delays are listed, as a wrong match costs most there. */
export function KindLinkOutcome({ draft, link, ruleId, edit: { dayKinds, rules, calendars } }: Props) {
  const [preview, from] = [usePreview(), useFirstMorning()];
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const isUnlocked = useSnapshot(({ unlocked }) => unlocked.calendars);
  const [showsAll, setShowsAll] = useState(false);
  const lines = useMemo(() => {
    const plansWith = (some: typeof rules) =>
      preview.plans(from, MORNINGS_AHEAD, { dayKinds, calendars, rules: some });
    return laterOrSilent(
      from,
      [plansWith(rules.filter(({ id }) => id !== ruleId)), plansWith(rules)],
      hour12,
    );
  }, [preview, from, dayKinds, rules, calendars, ruleId, hour12]);
  const rule = rules.find(({ id }) => id === ruleId);
  if (!rule) return null;
  const days = comingDaysLinkedTo(draft, rule, calendars.links, from);
  const warning = linkWarning(rule, link, from, isUnlocked);
  const found = days.length === 0 ? t`Its events mark no morning.` : markedWords(days);
  const count = lines.length;
  return (
    <Card $gap="s" testID="kind-link-outcome">
      <Remark icon={warning ? 'warning' : 'calendar'} tone={warning ? 'answer' : 'soft'}>
        {link.isReading ? t`Reading your calendar…` : (warning ?? found)}
      </Remark>
      {!link.isReading && lines.length > 0 && (
        <>
          <Text preset="label">{t`Later or silent`}</Text>
          <Text preset="caption">{(showsAll ? lines : lines.slice(0, AT_FIRST)).join('\n')}</Text>
          {!showsAll && lines.length > AT_FIRST && (
            <Button
              label={t`Show all ${count}`}
              kind="plain"
              height={target.least}
              onPress={() => setShowsAll(true)}
              testID="kind-link-all"
            />
          )}
        </>
      )}
    </Card>
  );
}
