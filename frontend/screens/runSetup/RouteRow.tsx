import { useMemo, type ReactNode } from 'react';

import { PathThumbnail } from '../../components/PathThumbnail';
import type { TouchableProps } from '../../components/Touchable';
import { useProfile } from '../../contexts/ProfileContext';
import { formatDistance } from '../../domain/format';
import type { Route } from '../../domain/models';
import { useRunEstimates } from '../../hooks/useRunEstimates';
import { OPTION_PICTURE_SIZE, OptionRow } from './OptionRow';

interface RouteRowProps extends TouchableProps {
  route: Route;
  trailing: ReactNode;
}

export function RouteRow({ route, ...props }: RouteRowProps) {
  const { units } = useProfile();
  const { describeBeersFor } = useRunEstimates();
  const polylines = useMemo(() => [route.polyline], [route.polyline]);
  return (
    <OptionRow
      picture={<PathThumbnail polylines={polylines} size={OPTION_PICTURE_SIZE} />}
      title={route.name}
      subtitle={`${formatDistance(route.distanceM, units)} · ${describeBeersFor(route.distanceM)}`}
      {...props}
    />
  );
}
