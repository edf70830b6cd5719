import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { SectionRow } from '../../components';

const AT_FIRST = 4;
const PER_TAP = 25;

/** The start of a long list and a row that shows more, so that 200 rules open as fast as five. */
export function useFirstRows<Item>(items: Item[], testID: string) {
  const [count, setCount] = useState(AT_FIRST);
  // The last item takes no more room than the row that would hide it.
  if (items.length <= count + 1) return [items, null] as const;
  const more = (
    <SectionRow
      title={t`Show more`}
      tone="soft"
      value={String(items.length - count)}
      icon="down"
      onPress={() => setCount(count + PER_TAP)}
      testID={testID}
    />
  );
  return [items.slice(0, count), more] as const;
}
