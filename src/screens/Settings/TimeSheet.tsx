import { useState } from 'react';

import {
  AppText,
  BottomSheet,
  Button,
  Column,
  IconButton,
  Row,
  SegmentedControl,
} from '../../components';
import type { TimeOfDay } from '../../utils/dates';

const MINUTE_STEP = 5;

const HALF_DAY_CHOICES = [
  { value: 0, label: 'am' },
  { value: 12, label: 'pm' },
];

type StepperProps = {
  unit: string;
  text: string;
  onStep: (direction: -1 | 1) => void;
};

function Stepper({ unit, text, onStep }: StepperProps) {
  const appearance = {
    color: 'primaryText',
    fill: 'primarySurface',
    size: 52,
    isRepeatable: true,
  } as const;
  return (
    <Column $gap={4} $align="center">
      <IconButton
        {...appearance}
        icon="chevron-up"
        label={`Later ${unit}`}
        onPress={() => onStep(1)}
      />
      <AppText variant="display" accessibilityLiveRegion="polite">
        {text}
      </AppText>
      <IconButton
        {...appearance}
        icon="chevron-down"
        label={`Earlier ${unit}`}
        onPress={() => onStep(-1)}
      />
    </Column>
  );
}

type TimeSheetProps = {
  initialTime: TimeOfDay;
  onSave: (time: TimeOfDay) => void;
  onClose: () => void;
};

export function TimeSheet({ initialTime, onSave, onClose }: TimeSheetProps) {
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  return (
    <BottomSheet title="Remind us at" onClose={onClose}>
      <Row $gap={16} $justify="center">
        <Stepper
          unit="hour"
          text={String(hour % 12 || 12)}
          onStep={direction => setHour((hour + direction + 24) % 24)}
        />
        <AppText aria-hidden variant="display">
          :
        </AppText>
        <Stepper
          unit="minute"
          text={String(minute).padStart(2, '0')}
          onStep={direction =>
            setMinute((minute + direction * MINUTE_STEP + 60) % 60)
          }
        />
      </Row>
      <SegmentedControl
        label="Morning or evening"
        choices={HALF_DAY_CHOICES}
        value={hour < 12 ? 0 : 12}
        onChange={offset => setHour((hour % 12) + offset)}
      />
      <Button label="Save" onPress={() => onSave({ hour, minute })} />
    </BottomSheet>
  );
}
