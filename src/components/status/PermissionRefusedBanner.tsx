import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

export function PermissionRefusedBanner() {
  const { notifications } = useServices();
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message="Notifications are off for Padak. Allow them in your phone's settings, then try again."
      action={{
        label: 'Open',
        onPress: () => notifications.openSystemSettings(),
      }}
    />
  );
}
