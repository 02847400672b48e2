import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Stage } from '../../api';
import { listBlueprints } from '../../catalog/blueprints';
import { EmptyState, Screen, ScrollContent, TopBar } from '../../components';
import { useActiveChild } from '../../hooks/useActiveChild';
import type { ScreenProps } from '../../navigation/routes';
import { MockBriefing } from './MockBriefing';

export function MockStartScreen({ route }: ScreenProps<'MockStart'>) {
  const navigation = useNavigation();
  const { classLevel } = useActiveChild();
  const [stage, setStage] = useState<Stage>(route.params.stage ?? 1);
  const blueprints = listBlueprints(route.params.olympiadId, classLevel);
  const blueprint = blueprints.find(candidate => candidate.stage === stage);

  if (blueprint) {
    return (
      <MockBriefing
        blueprint={blueprint}
        stages={blueprints.map(candidate => candidate.stage)}
        onStageChange={setStage}
      />
    );
  }
  return (
    <Screen>
      <TopBar title="Mock paper" />
      <ScrollContent>
        <EmptyState
          icon="file-question-outline"
          title="No mock for this paper"
          message={`This version of Padak doesn't have it for Class ${classLevel}. A timed test is the closest thing.`}
          action={{
            label: 'Build a test',
            onPress: () => navigation.navigate('TestBuilder'),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
