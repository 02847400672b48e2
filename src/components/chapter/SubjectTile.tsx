import type { Subject } from '../../api';
import { subjectDetails } from '../../catalog/subjects';
import { subjectTones } from '../../theme';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export function SubjectTile({
  subject,
  icon = subjectDetails[subject].icon,
}: {
  subject: Subject;
  icon?: IconName;
}) {
  return <IconTile icon={icon} tone={subjectTones[subject]} />;
}
