import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './layout';

type Stat = { label: string; value: string; hasFlame?: boolean };

export function StatsCard({ stats }: { stats: Stat[] }) {
  return (
    <Card>
      <Row $gap={4} $align="flex-start">
        {stats.map(({ label, value, hasFlame }) => (
          <Column
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            $grow
            $align="center"
          >
            <Row>
              {hasFlame && <Icon name="fire" size={20} color="streak" />}
              <AppText variant="heading">{value}</AppText>
            </Row>
            <Caption isCentered>{label}</Caption>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
