import { Chip, Chips, Remark, Stack } from '../../components';
import { capitalise, shortDate } from '../../utils/format/dates';

const OFFERED = 8;

interface Props {
  remark: string;
  /** Names the group for a screen reader. */
  label: string;
  dates: string[];
  onPress: (date: string) => void;
  testID: string;
  /** The date follows it. */
  chipID: string;
}

/** The first few of the coming mornings that need the user. */
export function MorningChips({ remark, label, dates, onPress, testID, chipID }: Props) {
  if (dates.length === 0) return null;
  return (
    <Stack $gap="s" testID={testID}>
      <Remark icon="calendar" tone="answer">
        {remark}
      </Remark>
      <Chips label={label} role="group" scrolls>
        {dates.slice(0, OFFERED).map((date) => (
          <Chip
            key={date}
            label={capitalise(shortDate(date))}
            onPress={() => onPress(date)}
            testID={`${chipID}-${date}`}
          />
        ))}
      </Chips>
    </Stack>
  );
}
