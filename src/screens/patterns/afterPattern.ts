import type { Navigation } from '../routes';

/** Leads Home, or to the end of set-up with only Home beneath it. */
export function afterPattern(
  navigation: Pick<Navigation, 'popTo' | 'reset' | 'getState'>,
  isSettingUp?: boolean,
) {
  if (!isSettingUp) return navigation.popTo('Home');
  const key = navigation.getState().routes[0]?.key;
  navigation.reset({ index: 1, routes: [{ name: 'Home', key }, { name: 'SetUpEnd' }] });
}
