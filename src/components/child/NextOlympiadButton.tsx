import { useNavigation } from '@react-navigation/native';

import { useActiveChild } from '../../hooks/useActiveChild';
import { Button } from '../ui/Button';

/** Opens Edit Child, where the date and the Olympiad can both change. */
export function NextOlympiadButton() {
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  return (
    <Button
      variant="accent"
      icon="calendar-edit"
      label="Choose the next Olympiad"
      onPress={() => navigation.navigate('ChildForm', { childId })}
    />
  );
}
