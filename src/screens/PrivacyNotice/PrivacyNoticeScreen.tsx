import { rules } from '../../catalog/rules';
import {
  AppText,
  BulletItem,
  Caption,
  Card,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  TopBar,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { listPrivacySections } from './privacySections';

export function PrivacyNoticeScreen() {
  const { config } = useServices();
  return (
    <Screen>
      <TopBar title="Privacy notice" />
      <ScrollContent>
        {listPrivacySections(config.operator).map(({ icon, title, points }) => (
          <Card key={title}>
            <Row $gap={12}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="label">
                {title}
              </AppText>
            </Row>
            {points.map(point => (
              <BulletItem key={point}>
                <AppText selectable>{point}</AppText>
              </BulletItem>
            ))}
          </Card>
        ))}
        <Caption isCentered>Version {rules.privacyNoticeVersion}</Caption>
      </ScrollContent>
    </Screen>
  );
}
