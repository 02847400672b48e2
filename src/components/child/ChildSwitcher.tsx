import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';

import { getOlympiad } from '../../catalog/olympiads';
import { rules } from '../../catalog/rules';
import { useActiveChild } from '../../hooks/useActiveChild';
import { childActivated } from '../../store/account/accountSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors';
import { radii } from '../../theme';
import { Caption } from '../ui/AppText';
import { Avatar } from './Avatar';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/layout';
import { ListRow } from '../ui/ListRow';

export function ChildSwitcher({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const activeChild = useActiveChild();
  const children = useAppSelector(selectChildren) ?? [];

  function activateChild(childId: string) {
    onClose();
    dispatch(childActivated({ childId }));
  }

  function openChildForm(childId?: string) {
    onClose();
    navigation.navigate('ChildForm', { childId });
  }

  return (
    <BottomSheet title="Who's practising?" onClose={onClose}>
      {children.map(({ id, name, classLevel, targetOlympiadId }) => {
        const isActive = id === activeChild.id;
        return (
          <ChildFrame key={id} $isActive={isActive}>
            <Column $grow>
              <ListRow
                role="radio"
                aria-checked={isActive}
                leading={<Avatar name={name} childId={id} />}
                title={name}
                subtitle={`Class ${classLevel} · ${getOlympiad(targetOlympiadId).shortName}`}
                trailing={
                  isActive ? (
                    <Icon name="check-circle" size={24} color="primaryFill" />
                  ) : null
                }
                onPress={() => activateChild(id)}
              />
            </Column>
            <IconButton
              icon="pencil-outline"
              label={`Edit ${name}`}
              color="textSecondary"
              onPress={() => openChildForm(id)}
            />
          </ChildFrame>
        );
      })}
      {children.length < rules.child.maxCount ? (
        <Button
          variant="tonal"
          icon="plus"
          label="Add a child"
          onPress={() => openChildForm()}
        />
      ) : (
        <Caption isCentered>
          An account holds up to {rules.child.maxCount} children.
        </Caption>
      )}
    </BottomSheet>
  );
}

const ChildFrame = styled(Row)<{ $isActive: boolean }>`
  padding: 0px 4px 0px 12px;
  border: 2px solid
    ${({ theme, $isActive }) => theme.colors[$isActive ? 'primary' : 'border']};
  border-radius: ${radii.callout}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'primarySurface' : 'surface']};
`;
