import { i18n } from '@lingui/core';

import type { FaceWords, WidgetLanguage } from '../../../plugins/watch';
import { capitalise, shortDate, shortWeekdayName } from '../format/dates';
import { face } from '../language/native';

export function faceWords(): FaceWords {
  const named = Object.entries(face).map(([name, message]) => [name, i18n._(message)]);
  return {
    ...(Object.fromEntries(named) as Record<keyof typeof face, string>),
    weekdays: [1, 2, 3, 4, 5, 6, 7].map((weekday) => capitalise(shortWeekdayName(weekday))),
  };
}

export const widgetLanguage: WidgetLanguage = {
  words: faceWords,
  dateName: (date) => capitalise(shortDate(date)),
};
