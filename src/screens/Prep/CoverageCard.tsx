import { useNavigation } from '@react-navigation/native';

import { Button, Card, ReadinessSummary } from '../../components';
import type { Readiness } from '../../domain/plan/readiness';
import { useActiveChild } from '../../hooks/useActiveChild';

export function CoverageCard({ readiness }: { readiness: Readiness }) {
  const navigation = useNavigation();
  const { id: childId } = useActiveChild();
  const { readyCount, inProgressCount, chapterCount, forecast } = readiness;
  return (
    <Card>
      <ReadinessSummary
        title={`${readyCount} of ${chapterCount} chapters ready`}
        detail={
          inProgressCount > 0 ? `${inProgressCount} in progress` : undefined
        }
        readiness={readiness}
      />
      {forecast?.outlook === 'short' && forecast.neededMinutes !== null && (
        <Button
          variant="tonal"
          isCompact
          label="Change the minutes a day"
          onPress={() => navigation.navigate('ChildForm', { childId })}
        />
      )}
    </Card>
  );
}
