import {
  AppText,
  Caption,
  Card,
  Column,
  IconButton,
  Row,
} from '../../components';
import { DAILY_MINUTES_CHOICES } from '../../domain/plan/forecast';

type DailyMinutesCardProps = {
  minutes: number;
  onChange: (minutes: number) => void;
};

function StepButton({
  icon,
  label,
  nextMinutes,
  onChange,
}: Pick<DailyMinutesCardProps, 'onChange'> & {
  icon: 'minus' | 'plus';
  label: string;
  nextMinutes: number | undefined;
}) {
  return (
    <IconButton
      icon={icon}
      label={label}
      color="primaryText"
      fill="primarySurface"
      isRepeatable
      isDisabled={nextMinutes === undefined}
      onPress={() => nextMinutes !== undefined && onChange(nextMinutes)}
    />
  );
}

export function DailyMinutesCard({ minutes, onChange }: DailyMinutesCardProps) {
  return (
    <Card gap={8}>
      <AppText isBold>Daily plan</AppText>
      <Row $gap={8}>
        <StepButton
          icon="minus"
          label="Fewer minutes"
          nextMinutes={DAILY_MINUTES_CHOICES.filter(
            choice => choice < minutes,
          ).at(-1)}
          onChange={onChange}
        />
        <Column $grow>
          <AppText variant="heading" isCentered aria-live="polite">
            {minutes} minutes a day
          </AppText>
        </Column>
        <StepButton
          icon="plus"
          label="More minutes"
          nextMinutes={DAILY_MINUTES_CHOICES.find(choice => choice > minutes)}
          onChange={onChange}
        />
      </Row>
      <Caption isCentered>
        In the last six weeks before the exam, one weekend day has a full mock
        paper, which can take longer.
      </Caption>
    </Card>
  );
}
