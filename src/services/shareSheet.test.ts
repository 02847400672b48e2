import { Share } from 'react-native';
import { shareSheet } from './shareSheet';

test.each([Share.sharedAction, Share.dismissedAction])(
  'the text goes to the share sheet as its message, and %s is no error',
  async action => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
    await shareSheet.shareText('A good week');
    expect(share).toHaveBeenLastCalledWith({ message: 'A good week' });
  },
);
