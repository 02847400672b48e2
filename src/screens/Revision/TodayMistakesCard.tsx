import {
  AppText,
  Button,
  Caption,
  Card,
  Column,
  IconTile,
  Row,
} from '../../components';
import { useStartMistakes } from '../../hooks/useStartMistakes';
import { useTodayMistakes } from '../../hooks/useTodayMistakes';
import { tones } from '../../theme';

/** Renders nothing on a day without a wrong answer. */
export function TodayMistakesCard() {
  const { sessionIds, wrongCount } = useTodayMistakes();
  const startMistakes = useStartMistakes();
  if (wrongCount === 0) {
    return null;
  }
  return (
    <Card>
      <Row $gap={12}>
        <IconTile icon="wrench-outline" tone={tones.warning} />
        <Column $grow>
          <AppText role="heading" variant="label">
            Today's mistakes
          </AppText>
          <Caption>Try new questions on the same topics.</Caption>
        </Column>
      </Row>
      <Button
        variant="tonal"
        label="Fix my mistakes"
        onPress={() => startMistakes(sessionIds)}
      />
    </Card>
  );
}
