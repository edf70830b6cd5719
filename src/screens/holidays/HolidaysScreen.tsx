import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Button, ConfirmDiscard, ErrorText, Form, Note, Page, Text } from '../../components';
import { useDraft } from '../../hooks/useDraft';
import { useHolidayChoice, useHolidayKind, useRegion } from '../../hooks/usePublicHolidays';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { faultWords } from '../../utils/format/faults';
import { outlastsTable, regionUnknownWords, tableEndsWords } from '../../utils/format/holidays';
import { countryOf, tickedIn } from '../../utils/holidays';
import { dayNumber } from '../../utils/planning/days';
import type { Context, DayKind } from '../../utils/planning/types';
import { MAX_DAY_KINDS } from '../../utils/planning/validation';
import type { ScreenProps } from '../routes';
import { ConfirmEdit } from '../rules/ConfirmEdit';
import { HolidayChanges } from './HolidayChanges';
import { HolidayTicks } from './HolidayTicks';
import { RegionAndWake } from './RegionAndWake';
import { RegionList } from './RegionList';

const LICENCE = 'creativecommons.org/licenses/by-sa/4.0';

const newKind = (contexts: Context[]): DayKind => ({
  id: randomUUID(),
  name: t`Public holiday`,
  sort: 'holiday',
  wakes: Object.fromEntries(contexts.map(({ id }) => [id, 'sunday'])),
});

export function HolidaysScreen({ navigation }: ScreenProps<'Holidays'>) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const [saved, savedKind] = [useHolidayChoice(), useHolidayKind()];
  const otherKinds = useSnapshot(({ dayKinds }) => dayKinds.filter(({ id }) => id !== savedKind?.id));
  const from = dayNumber(useFirstMorning());
  const { draft, change, errors, finish, discarding } = useDraft(() => ({
    region: saved?.region ?? null,
    keys: saved?.keys ?? [],
    dayKind: savedKind ?? newKind(contexts),
  }));
  const { keys, dayKind } = draft;
  const region = useRegion(draft.region);
  const [isChoosing, setIsChoosing] = useState(false);
  const [isRemoving, setIsRemoving] = useState(false);

  function choose(code: string) {
    // Abroad, a holiday of the same name is another day.
    const isNear = countryOf(code) === countryOf(draft.region ?? '');
    change({
      region: code,
      keys: isNear
        ? tickedIn({ region: code, keys })
            .map(({ key }) => key)
            .sort()
        : [],
    });
    setIsChoosing(false);
  }

  const removal = saved && (
    <Button
      label={t`Remove public holidays`}
      kind="plain"
      tone="failed"
      onPress={() => setIsRemoving(true)}
      testID="holidays-remove"
    />
  );
  const questions = (
    <>
      {isRemoving && (
        <ConfirmEdit
          title={t`Remove public holidays?`}
          edit={{ dayKinds: otherKinds, publicHolidays: null }}
          confirmLabel={t`Remove`}
          onConfirm={() => finish({ type: 'deleteDayKind', id: dayKind.id })}
          onCancel={() => setIsRemoving(false)}
        />
      )}
      {discarding && <ConfirmDiscard {...discarding} />}
    </>
  );

  if (!region || isChoosing) {
    const isFull = otherKinds.length >= MAX_DAY_KINDS;
    const caution = isFull ? faultWords('tooManyKinds') : saved && !region && regionUnknownWords();
    return (
      <Page
        title={t`Public holidays`}
        onBack={region ? () => setIsChoosing(false) : navigation.goBack}
        footer={!region && removal}
      >
        <RegionList onChoose={choose}>{caution ? <Note>{caution}</Note> : undefined}</RegionList>
        {questions}
      </Page>
    );
  }

  const error = errors.form ?? errors.keys;
  const isWhole = keys.length > 0 && !Object.values(dayKind.wakes).some(Number.isNaN);
  return (
    <Page
      title={t`Public holidays`}
      onBack={navigation.goBack}
      footer={
        <>
          {isWhole && !error && <HolidayChanges region={region.code} keys={keys} dayKind={dayKind} />}
          <ErrorText message={error} />
          <Button
            label={t`Save`}
            onPress={() => finish({ type: 'savePublicHolidays', region: region.code, keys, dayKind })}
            testID="holidays-save"
          />
        </>
      }
    >
      <Form compact>
        <RegionAndWake
          regionName={region.name}
          dayKind={dayKind}
          errors={errors}
          onRegion={() => setIsChoosing(true)}
          onWakes={(wakes, contextId) => change({ dayKind: { ...dayKind, wakes } }, contextId)}
        />
        {outlastsTable(from) && <Note>{tableEndsWords()}</Note>}
        {region.holidays.length > 0 && (
          <HolidayTicks
            holidays={region.holidays}
            from={from}
            keys={keys}
            onChange={(ticked) => change({ keys: ticked })}
          />
        )}
        <Text preset="caption" tone="soft">
          {t`Dates adapted from date-holidays and Wikipedia, under CC BY-SA 4.0 (${{ address: LICENCE }}). Check them: some move at short notice.`}
        </Text>
        {removal}
      </Form>
      {questions}
    </Page>
  );
}
