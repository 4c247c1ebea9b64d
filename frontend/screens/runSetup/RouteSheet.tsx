import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Sheet } from '../../components/Sheet';
import { SkeletonRows } from '../../components/SkeletonRows';
import { useRoutes } from '../../hooks/useRoutes';
import { OPTION_PICTURE_SIZE, OptionRow } from './OptionRow';
import { RouteRow } from './RouteRow';

interface RouteSheetProps {
  isVisible: boolean;
  routeId: string | null;
  onChange: (routeId: string | null) => void;
  onClose: () => void;
}

export function RouteSheet({ isVisible, routeId, onChange, onClose }: RouteSheetProps) {
  const { data: routes, isPending, isError, refetch } = useRoutes();

  function getRadioProps(id: string | null) {
    const isSelected = id === routeId;
    return {
      role: 'radio' as const,
      'aria-checked': isSelected,
      trailing: isSelected && <Icon name="checkmark-circle" size={24} color="accentText" />,
      onPress: () => {
        onChange(id);
        onClose();
      },
    };
  }

  return (
    <Sheet isVisible={isVisible} title="Choose a route" onClose={onClose}>
      {isPending && <SkeletonRows count={2} />}
      {isError && <ErrorState onRetry={() => void refetch()} />}
      {routes?.length === 0 && (
        <EmptyState
          icon="map-outline"
          title="No saved routes yet"
          message="After a run, tap Save route on its summary to run it again."
        />
      )}
      {routes && routes.length > 0 && (
        <View role="radiogroup" aria-label="Route">
          <OptionRow
            picture={<IconTile icon="compass-outline" size={OPTION_PICTURE_SIZE} />}
            title="No route"
            subtitle="Run wherever you like"
            {...getRadioProps(null)}
          />
          {routes.map((route) => (
            <RouteRow key={route.id} route={route} {...getRadioProps(route.id)} />
          ))}
        </View>
      )}
      <Button label="Back" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
