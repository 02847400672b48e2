import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import AwesomeAlert from 'react-native-awesome-alerts';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { radii, tones } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './Field';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './layout';

/** The library's lifecycle methods call `BackHandler.removeEventListener`, which React Native has removed. Its modal handles Back. */
class Alert extends AwesomeAlert {
  componentDidMount() {}
  componentWillUnmount() {}
}

type ConfirmDialogProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isLoading?: boolean;
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  /** A text input. The dialog then sits at the top of the screen, clear of the keyboard. */
  input?: ReactNode;
};

/** Open while mounted. Render it last in its screen, so that it covers the rest. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isConfirmDisabled,
  isLoading,
  error,
  onConfirm,
  onCancel,
  input,
}: ConfirmDialogProps) {
  const theme = useTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const content = (
    <Column role="alertdialog" aria-label={title} $gap={12}>
      <Column $gap={8} $align="center">
        <IconTile
          icon={icon}
          tone={isDestructive ? tones.danger : tones.primary}
        />
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText isCentered color="textSecondary">
          {message}
        </AppText>
      </Column>
      {input}
      <InlineError message={error} />
      <Row $gap={12} $align="stretch">
        <Button
          isFlexible
          variant="outline"
          label={cancelLabel}
          isDisabled={isLoading}
          onPress={onCancel}
        />
        <Button
          isFlexible
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isDisabled={isConfirmDisabled}
          isLoading={isLoading}
          onPress={onConfirm}
        />
      </Row>
    </Column>
  );

  return (
    <Alert
      show
      customView={content}
      onDismiss={onCancel}
      closeOnTouchOutside={false}
      closeOnHardwareBackPress={!isLoading}
      modalProps={{
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
      }}
      alertContainerStyle={[
        { backgroundColor: theme.colors.scrim },
        input && [
          TOP_ALIGNED_STYLE,
          { paddingTop: top + Math.max(8, (height - 640) / 3) },
        ],
      ]}
      overlayStyle={OVERLAY_STYLE}
      contentContainerStyle={[
        CARD_STYLE,
        { backgroundColor: theme.colors.surface },
      ]}
      contentStyle={CONTENT_STYLE}
    />
  );
}

// The library takes its appearance as style objects.
const TOP_ALIGNED_STYLE = { justifyContent: 'flex-start' };
const OVERLAY_STYLE = { display: 'none' };
const CARD_STYLE = {
  width: '88%',
  maxWidth: 380,
  padding: 20,
  paddingBottom: 16,
  borderRadius: radii.card,
};
const CONTENT_STYLE = { alignItems: 'stretch', padding: 0 };
