import type { ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import styled, { useTheme } from 'styled-components/native';

import {
  AppText,
  Column,
  Icon,
  IconButton,
  RichText,
  Row,
} from '../../components';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { radii } from '../../theme';

function TutorFrame({
  children,
  aside,
}: {
  children: ReactNode;
  aside?: ReactNode;
}) {
  const { cardShadow } = useTheme();
  return (
    <Row $gap={8} $align="flex-start">
      <Column $align="center">
        <TutorAvatar>
          <Icon name="creation" size={18} color="textInverse" />
        </TutorAvatar>
        {aside}
      </Column>
      <TutorSurface style={cardShadow}>{children}</TutorSurface>
    </Row>
  );
}

export function TutorBubble({
  markdown,
  onReport,
}: {
  markdown: string;
  onReport: () => void;
}) {
  const reportButton = (
    <ReportSlot>
      <IconButton
        icon="flag-outline"
        label="Report this reply"
        color="iconMuted"
        onPress={onReport}
      />
    </ReportSlot>
  );
  return (
    <TutorFrame aside={reportButton}>
      <Column testID="tutor-reply">
        <RichText kind="explanation" markdown={markdown} />
      </Column>
    </TutorFrame>
  );
}

export function StudentBubble({ text }: { text: string }) {
  return (
    <StudentSurface>
      <AppText color="textInverse">{text}</AppText>
    </StudentSurface>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const pulse = usePulseStyle(0.25, delayMs);
  return <Dot style={pulse} />;
}

export function TypingBubble() {
  return (
    <TutorFrame>
      <Row
        accessible
        role="progressbar"
        aria-label="The tutor is typing"
        $gap={4}
      >
        {[0, 150, 300].map(delayMs => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
    </TutorFrame>
  );
}

const TutorAvatar = styled.View`
  padding: 7px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const ReportSlot = styled.View`
  margin: 0px -6px -12px;
`;

const TutorSurface = styled.View`
  flex: 1;
  margin-right: 16px;
  padding: 12px 14px;
  border-radius: ${radii.callout}px;
  border-top-left-radius: 4px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const StudentSurface = styled.View`
  align-self: flex-end;
  max-width: 80%;
  padding: 12px 16px;
  border-radius: ${radii.callout}px;
  border-bottom-right-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primary};
`;

const Dot = styled(Animated.View)`
  width: 8px;
  height: 8px;
  margin: 7px 0px;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.primaryFill};
`;
