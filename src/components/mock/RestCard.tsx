import { useNavigation } from '@react-navigation/native';

import { AppText, Caption } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column } from '../ui/layout';

const EVE_ADVICE = {
  title: 'Take it easy today',
  message: 'A full paper now would only tire you. Revise a little, then rest.',
};

const EXAM_DAY_ADVICE = {
  title: 'Save your energy',
  message:
    'Revise for a few minutes at most, and stay fresh for the real paper.',
};

type RestCardProps = { isExamDay: boolean; onStartMock: () => void };

/** Replaces the offer of a mock on an exam's eve and on its day. */
export function RestCard({ isExamDay, onStartMock }: RestCardProps) {
  const navigation = useNavigation();
  const { title, message } = isExamDay ? EXAM_DAY_ADVICE : EVE_ADVICE;
  return (
    <Card>
      <Column $gap={2}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <Caption>{message}</Caption>
      </Column>
      <Column $gap={4}>
        <Button
          label="Revise lightly"
          onPress={() => navigation.navigate('Tabs', { screen: 'Revision' })}
        />
        <Button
          variant="plain"
          isCompact
          label="Start a mock anyway"
          onPress={onStartMock}
        />
      </Column>
    </Card>
  );
}
