import { useState } from 'react';

import {
  AFFILIATION_NOTICE,
  olympiads,
  searchOlympiads,
  type Olympiad,
} from '../../catalog/olympiads';
import { SUBJECTS } from '../../catalog/subjects';
import { EMPTY_FILTER, SearchModal } from '../chapter/SearchModal';
import { SubjectTile } from '../chapter/SubjectTile';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const BODY_NAMES = [...new Set(olympiads.map(({ body }) => body.name))];
const OLYMPIAD_SUBJECTS = SUBJECTS.filter(subject =>
  olympiads.some(olympiad => olympiad.subject === subject),
);

type OlympiadPickerProps = {
  selectedId: string | null;
  onSelect: (olympiadId: string) => void;
  onClose: () => void;
};

function formatTitle({ code, formerCode, shortName, body }: Olympiad): string {
  const title = code === null || code === body.shortName ? shortName : code;
  return formerCode ? `${title} (formerly ${formerCode})` : title;
}

export function OlympiadPicker({
  selectedId,
  onSelect,
  onClose,
}: OlympiadPickerProps) {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const matches = searchOlympiads(filter.query).filter(
    ({ subject }) => filter.subject === null || subject === filter.subject,
  );

  function renderRow(olympiad: Olympiad) {
    const isSelected = olympiad.id === selectedId;
    return (
      <ListRow
        key={olympiad.id}
        role="radio"
        aria-checked={isSelected}
        leading={<SubjectTile subject={olympiad.subject} />}
        title={formatTitle(olympiad)}
        subtitle={olympiad.name}
        trailing={
          isSelected ? (
            <Icon name="check-circle" size={24} color="primaryFill" />
          ) : null
        }
        onPress={() => onSelect(olympiad.id)}
      />
    );
  }

  return (
    <SearchModal
      title="Choose an Olympiad"
      placeholder="Name or organiser"
      subjects={OLYMPIAD_SUBJECTS}
      filter={filter}
      onFilterChange={setFilter}
      groups={BODY_NAMES.map(title => ({
        title,
        rows: matches.filter(({ body }) => body.name === title).map(renderRow),
      }))}
      listFooter={<Caption isCentered>{AFFILIATION_NOTICE}</Caption>}
      onClose={onClose}
    />
  );
}
