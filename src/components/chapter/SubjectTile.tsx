import type { Subject } from '../../api';
import { subjectDetails } from '../../catalog/subjects';
import { subjectTones } from '../../theme';
import { IconTile } from '../ui/IconTile';

export function SubjectTile({ subject }: { subject: Subject }) {
  return (
    <IconTile
      icon={subjectDetails[subject].icon}
      tone={subjectTones[subject]}
    />
  );
}
