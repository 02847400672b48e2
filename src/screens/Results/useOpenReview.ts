import { useNavigation } from '@react-navigation/native';

import type { ReviewItem } from '../../domain/results';

/** Returns a function that opens Review on `items`, at `firstItem`. */
export function useOpenReview(sessionId: string) {
  const navigation = useNavigation();
  return (items: ReviewItem[], firstItem = items[0]) =>
    firstItem &&
    navigation.navigate('Review', {
      sessionId,
      questionId: firstItem.question.id,
      questionIds: items.map(({ question }) => question.id),
    });
}
