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
import { PRIVACY_SECTIONS } from './privacySections';

export function PrivacyNoticeScreen() {
  return (
    <Screen>
      <TopBar title="Privacy notice" />
      <ScrollContent>
        {PRIVACY_SECTIONS.map(({ icon, title, points }) => (
          <Card key={title}>
            <Row $gap={12}>
              <IconTile icon={icon} />
              <AppText role="heading" variant="label">
                {title}
              </AppText>
            </Row>
            {points.map(point => (
              <BulletItem key={point}>
                <AppText>{point}</AppText>
              </BulletItem>
            ))}
          </Card>
        ))}
        <Caption isCentered>Version {rules.privacyNoticeVersion}</Caption>
      </ScrollContent>
    </Screen>
  );
}
