import { space } from '../../utils/theme/theme';
import { Stack } from './boxes';
import { Text } from './Text';

/** A centred title and a few words, for onboarding and empty states. */
export function Intro({ title, children }: { title: string; children: string }) {
  return (
    <Stack style={{ paddingHorizontal: space.m }}>
      <Text preset="title" role="heading" centred>
        {title}
      </Text>
      <Text preset="reason" tone="soft" centred>
        {children}
      </Text>
    </Stack>
  );
}
