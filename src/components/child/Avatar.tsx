import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors';
import { avatarColors } from '../../theme';
import { getInitial } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Circle } from '../ui/layout';

type AvatarProps = {
  name: string;
  /** Decides the colour. An unknown id gets the colour of the next child to be added. */
  childId: string;
  isLarge?: boolean;
};

export function Avatar({ name, childId, isLarge = false }: AvatarProps) {
  const children = useAppSelector(selectChildren) ?? [];
  const childIndex = children.findIndex(({ id }) => id === childId);
  const colorIndex =
    (childIndex === -1 ? children.length : childIndex) % avatarColors.length;
  const initial = getInitial(name);
  return (
    <Circle
      aria-hidden
      $size={isLarge ? 72 : 44}
      $fill={avatarColors[colorIndex] ?? avatarColors[0]}
    >
      {initial ? (
        <AppText
          variant={isLarge ? 'title' : 'heading'}
          color="ink"
          allowFontScaling={false}
        >
          {initial}
        </AppText>
      ) : (
        <Icon name="account" size={36} color="ink" />
      )}
    </Circle>
  );
}
