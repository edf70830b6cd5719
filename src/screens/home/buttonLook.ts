import { space } from '../../utils/theme/theme';

/** The buttons on Home's ground share one row. */
export const BUTTON = {
  kind: 'quiet',
  style: { flexGrow: 1, paddingHorizontal: space.s + space.xs },
} as const;
