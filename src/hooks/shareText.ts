import { Share } from 'react-native';

export type Sharing = 'offered' | 'copied';

export const shareText = (message: string): Promise<Sharing> =>
  Share.share({ message }).then(() => 'offered');
