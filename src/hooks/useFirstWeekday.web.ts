// expo-localization reads this from a property that browsers have dropped.
const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(navigator.language);
const firstWeekday = locale.getWeekInfo?.().firstDay ?? 1;

export const useFirstWeekday = () => firstWeekday;
