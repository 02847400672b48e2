import { QueryFallback, Screen, ScrollContent, TopBar } from '../../components';
import { useListChildrenQuery } from '../../api';
import { signOut } from '../../store/account/authThunks';
import { useAppDispatch } from '../../store/hooks';

/** Shown after sign-in, until the account's children are known. */
export function AccountLoadingScreen() {
  const dispatch = useAppDispatch();
  const query = useListChildrenQuery();
  return (
    <Screen>
      <TopBar leading="none" title="Padak" />
      <ScrollContent>
        <QueryFallback
          query={query}
          secondaryAction={{
            label: 'Sign out',
            onPress: () => dispatch(signOut()),
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
