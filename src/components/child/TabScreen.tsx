import { useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { refreshTabs } from '../../store/progress/refreshThunks';
import { HeroScreen, type HeroScreenProps } from '../ui/HeroScreen';
import { ChildBar } from './ChildBar';

/** The root of a tab: the active child's bar, and pull to refresh. */
export function TabScreen(props: Omit<HeroScreenProps, 'bar' | 'refresh'>) {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await dispatch(refreshTabs());
    setRefreshing(false);
  }

  return (
    <HeroScreen
      {...props}
      bar={<ChildBar />}
      refresh={{ refreshing, onRefresh }}
    />
  );
}
