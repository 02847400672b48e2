import type { ReactElement, ReactNode } from 'react';
import { FlatList, Modal } from 'react-native';
import styled from 'styled-components/native';

import { SUBJECTS, subjectDetails } from '../../catalog/subjects';
import type { Subject } from '../../api';
import { SCREEN_GUTTER } from '../../theme';
import { ListCard } from '../ui/Card';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { TextBox } from '../ui/Field';
import { Column } from '../ui/layout';
import { Screen, useContentStyle } from '../ui/Screen';
import { GroupLabel } from '../ui/SectionHeader';
import { TopBar } from '../ui/TopBar';

type SearchFilter = { query: string; subject: Subject | null };

export const EMPTY_FILTER: SearchFilter = { query: '', subject: null };

type SearchGroup = { title: string; rows: ReactElement[] };

type SearchPageProps = {
  title: string;
  placeholder: string;
  subjects?: Subject[];
  filter: SearchFilter;
  onFilterChange: (filter: SearchFilter) => void;
  groups: SearchGroup[];
  listFooter?: ReactElement;
  footer?: ReactNode;
  onClose: () => void;
};

/** A search box, subject chips, and the matching rows in titled groups. */
export function SearchPage({
  title,
  placeholder,
  subjects = SUBJECTS,
  filter,
  onFilterChange,
  groups,
  listFooter,
  footer,
  onClose,
}: SearchPageProps) {
  const subjectChoices = subjects.map(value => ({
    value,
    label: subjectDetails[value].shortName,
  }));
  return (
    <Screen>
      <TopBar title={title} onLeadingPress={onClose} />
      <Filters $gap={12}>
        <TextBox
          aria-label={placeholder}
          placeholder={placeholder}
          icon="magnify"
          fill="surface"
          autoCorrect={false}
          returnKeyType="search"
          value={filter.query}
          onChangeText={query => onFilterChange({ ...filter, query })}
        />
        <ChipRow
          label="Subject"
          choices={[{ value: null, label: 'All' }, ...subjectChoices]}
          value={filter.subject}
          onChange={subject => onFilterChange({ ...filter, subject })}
        />
      </Filters>
      <FlatList
        data={groups.filter(({ rows }) => rows.length > 0)}
        keyExtractor={group => group.title}
        initialNumToRender={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={useContentStyle()}
        renderItem={({ item: group }) => (
          <Column $gap={12}>
            <GroupLabel title={group.title} />
            <ListCard>{group.rows}</ListCard>
          </Column>
        )}
        ListFooterComponent={listFooter}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="Nothing matches that"
            message="Check the spelling, or try a shorter word."
            action={{
              label: 'Show everything',
              onPress: () => onFilterChange(EMPTY_FILTER),
            }}
          />
        }
      />
      {footer}
    </Screen>
  );
}

/** A full-screen picker over the current screen. */
export function SearchModal(props: SearchPageProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SearchPage {...props} />
    </Modal>
  );
}

const Filters = styled(Column)`
  padding: 0px ${SCREEN_GUTTER}px 8px;
`;
