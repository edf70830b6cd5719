import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { Icon, Row, Text, Touchable } from '../../components';
import { space, target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

const ITEMS = [
  {
    route: 'Month',
    label: msg({ message: 'Month', comment: 'In Home’s menu of five: at most 13 letters' }),
    icon: 'calendar',
    testID: 'home-month',
  },
  {
    route: 'Schedule',
    label: msg({ message: 'Schedule', comment: 'In Home’s menu of five: at most 13 letters' }),
    icon: 'repeat',
    testID: 'home-rules',
  },
  {
    route: 'Contexts',
    label: msg({ message: 'Places', comment: 'In Home’s menu of five: at most 13 letters' }),
    icon: 'house',
    testID: 'home-contexts',
  },
  {
    route: 'History',
    label: msg({ message: 'History', comment: 'In Home’s menu of five: at most 13 letters' }),
    icon: 'clock',
    testID: 'home-history',
  },
  {
    route: 'Settings',
    label: msg({ message: 'Settings', comment: 'In Home’s menu of five: at most 13 letters' }),
    icon: 'sliders',
    testID: 'home-settings',
  },
] as const;

/** Below this width, five Dutch or Swedish labels need smaller letters to stay in one row. */
const NARROW = 360;
const SMALLER = { fontSize: 12 };

const Item = styled(Touchable)`
  padding: 0 2px;
  min-height: ${target.home}px;
  align-items: center;
  gap: 2px;
`;

export const HomeMenu = memo(function HomeMenu({ settingsOnly = false }: { settingsOnly?: boolean }) {
  const navigation = useNavigation<Navigation>();
  const isNarrow = useWindowDimensions().width < NARROW;
  return (
    <Row
      $wrap
      role="navigation"
      style={{ gap: 0, justifyContent: 'center', marginHorizontal: -space.s, marginBottom: -space.s }}
    >
      {ITEMS.slice(settingsOnly ? -1 : 0).map(({ route, label, icon, testID }) => (
        <Item
          key={route}
          style={{ flexGrow: settingsOnly ? 0 : 1 }}
          onPress={() => navigation.navigate(route)}
          testID={testID}
        >
          <Icon name={icon} tone="soft" />
          <Text preset="caption" tone="soft" style={isNarrow && SMALLER}>
            {t(label)}
          </Text>
        </Item>
      ))}
    </Row>
  );
});
