import type { Sharing } from './shareText';

/** Most desktop browsers have no share sheet. */
export const shareText = (text: string): Promise<Sharing> =>
  navigator.clipboard.writeText(text).then(() => 'copied');
