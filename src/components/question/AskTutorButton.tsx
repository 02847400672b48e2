import { useNavigation } from '@react-navigation/native';

import { Button } from '../ui/Button';

type AskTutorButtonProps = {
  sessionId: string;
  questionId: string;
  variant: 'plain' | 'outline';
};

export function AskTutorButton({
  sessionId,
  questionId,
  variant,
}: AskTutorButtonProps) {
  const navigation = useNavigation();
  return (
    <Button
      variant={variant}
      icon="creation"
      label="Ask AI Tutor"
      onPress={() => navigation.navigate('Tutor', { sessionId, questionId })}
    />
  );
}
