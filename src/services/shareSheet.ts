import { Share } from 'react-native';

import type { Sharing } from './types';

export const shareSheet: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
