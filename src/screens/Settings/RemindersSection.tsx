import { useState } from 'react';

import {
  GroupLabel,
  IconTile,
  ListCard,
  ListRow,
  PermissionRefusedBanner,
  Pill,
  SwitchRow,
} from '../../components';
import { useReminderSwitch } from '../../hooks/useReminderSwitch';
import { remindersChanged } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatTimeOfDay, type TimeOfDay } from '../../utils/dates';
import { TimeSheet } from './TimeSheet';

export function RemindersSection() {
  const dispatch = useAppDispatch();
  const { isDailyOn, dailyTime, isWeeklyReportOn } = useAppSelector(
    state => state.account.reminders,
  );
  const { setReminder, isPermissionRefused } = useReminderSwitch();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  function saveTime(time: TimeOfDay) {
    dispatch(remindersChanged({ dailyTime: time }));
    setIsTimeSheetOpen(false);
  }

  return (
    <>
      <GroupLabel title="Reminders" />
      {isPermissionRefused && <PermissionRefusedBanner />}
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title="Daily reminder"
          isOn={isDailyOn}
          onChange={isOn => setReminder('isDailyOn', isOn)}
        />
        {isDailyOn && (
          <ListRow
            leading={<IconTile icon="clock-outline" />}
            title="Time"
            trailing={<Pill label={formatTimeOfDay(dailyTime)} />}
            onPress={() => setIsTimeSheetOpen(true)}
          />
        )}
        <SwitchRow
          icon="chart-bar"
          title="Weekly report"
          subtitle="Monday morning"
          isOn={isWeeklyReportOn}
          onChange={isOn => setReminder('isWeeklyReportOn', isOn)}
        />
      </ListCard>
      {isTimeSheetOpen && (
        <TimeSheet
          initialTime={dailyTime}
          onSave={saveTime}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
