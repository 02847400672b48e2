import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AFFILIATION_NOTICE } from '../../catalog/olympiads';
import { rules } from '../../catalog/rules';
import {
  Avatar,
  Caption,
  GroupLabel,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScrollContent,
  TopBar,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors';
import { tones } from '../../theme';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { RemindersSection } from './RemindersSection';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { config } = useServices();
  const parent = useAppSelector(state => state.account.parent);
  const children = useAppSelector(selectChildren) ?? [];
  const [openDialog, setOpenDialog] = useState<
    'signOut' | 'deleteAccount' | null
  >(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <Screen>
      <TopBar title="Settings" />
      <ScrollContent>
        <ListCard>
          <ListRow
            leading={<IconTile icon="account-outline" />}
            title="Parent account"
            subtitle={parent?.email}
          />
        </ListCard>
        <GroupLabel title="Children" />
        <ListCard>
          {children.map(({ id, name, classLevel }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} childId={id} />}
              title={name}
              subtitle={`Class ${classLevel}`}
              onPress={() => navigation.navigate('ChildForm', { childId: id })}
            />
          ))}
          {children.length < rules.child.maxCount && (
            <ListRow
              leading={<IconTile icon="plus" />}
              title="Add a child"
              onPress={() =>
                navigation.navigate('ChildForm', undefined, { pop: true })
              }
            />
          )}
        </ListCard>
        <RemindersSection />
        <ListCard>
          <ListRow
            leading={<IconTile icon="shield-check-outline" />}
            title="Privacy notice"
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <ListRow
            leading={<IconTile icon="logout" />}
            title="Sign out"
            trailing={null}
            onPress={() => setOpenDialog('signOut')}
          />
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone={tones.danger} />}
            title="Delete my data"
            titleColor="dangerText"
            trailing={null}
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </ListCard>
        <Caption isCentered>
          Padak {config.appVersion}
          {'\n'}
          {AFFILIATION_NOTICE}
        </Caption>
      </ScrollContent>
      {openDialog === 'signOut' && <SignOutDialog onCancel={closeDialog} />}
      {openDialog === 'deleteAccount' && (
        <DeleteAccountDialog
          childNames={children.map(({ name }) => name)}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
