import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Choice, column, Input, pageContent, Remark } from '../../components';
import { useRegionSearch } from '../../hooks/usePublicHolidays';
import { regionDetail } from '../../utils/format/holidays';
import { space } from '../../utils/theme/theme';

const LIST = { ...pageContent, gap: 6 };

interface Props {
  onChoose: (code: string) => void;
  /** Notes above the list. */
  children?: ReactElement;
}

/** Every country and region of the table, the phone's own first. */
export function RegionList({ onChoose, children }: Props) {
  const [query, setQuery] = useState('');
  const regions = useRegionSearch(query);
  return (
    <>
      <View style={[column, { paddingBottom: space.s }]}>
        <Input
          aria-label={t`Search countries and regions`}
          placeholder={t`Country or region`}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
          testID="holidays-region"
        />
      </View>
      <FlatList
        // A new search starts at the top.
        key={query}
        data={regions}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <Choice
            label={item.name}
            hint={regionDetail(item) || undefined}
            icon="next"
            onPress={() => onChoose(item.code)}
            testID={`region-${item.code}`}
          />
        )}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={LIST}
        ListHeaderComponent={children}
        ListEmptyComponent={
          <Remark
            role="alert"
            icon="info"
            tone="soft"
          >{t`No country or region has that name. Try the country, or add your days off as breaks.`}</Remark>
        }
      />
    </>
  );
}
