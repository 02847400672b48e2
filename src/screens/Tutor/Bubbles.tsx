import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import styled from 'styled-components/native';

import {
  AppText,
  Column,
  Icon,
  IconButton,
  RichText,
  Row,
} from '../../components';
import { usePulseStyle } from '../../hooks/usePulseStyle';
import { cardShadow, colors, radii } from '../../theme';

function TutorFrame({
  children,
  aside,
}: {
  children: ReactNode;
  aside?: ReactNode;
}) {
  return (
    <Row $gap={8} $align="flex-start">
      <Column $align="center">
        <TutorAvatar>
          <Icon name="creation" size={18} color={colors.textInverse} />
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
        color={colors.iconMuted}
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
      <AppText color={colors.textInverse}>{text}</AppText>
    </StudentSurface>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const pulse = usePulseStyle(0.25, delayMs);
  return <Animated.View style={[styles.dot, pulse]} />;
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
  background-color: ${colors.primary};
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
  background-color: ${colors.surface};
`;

const StudentSurface = styled.View`
  align-self: flex-end;
  max-width: 80%;
  padding: 12px 16px;
  border-radius: ${radii.callout}px;
  border-bottom-right-radius: 4px;
  background-color: ${colors.primary};
`;

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    marginVertical: 7,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
});
