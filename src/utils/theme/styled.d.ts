import 'styled-components/native';

import type { Theme } from './theme';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- the library's way to type a theme
  export interface DefaultTheme extends Theme {}
}
