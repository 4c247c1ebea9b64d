import { useState } from 'react';

import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { SyncedList } from '../components/SyncedList';
import { TabHeader } from '../components/TabHeader';
import type { Route } from '../domain/models';
import { useRoutes } from '../hooks/useRoutes';
import { useStartRun } from '../hooks/useStartRun';
import type { TabScreenProps } from '../navigation/types';
import { RouteActionsSheet } from './routes/RouteActionsSheet';
import { RouteCard } from './routes/RouteCard';

export function RoutesScreen({ navigation }: TabScreenProps<'Routes'>) {
  const { data: routes = [], isPending, isError, refetch } = useRoutes();
  const startRun = useStartRun();
  const [selectedRouteId, setSelectedRouteId] = useState<string | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedRoute = routes.find((route) => route.id === selectedRouteId);

  function handleMore(route: Route) {
    setSelectedRouteId(route.id);
    setIsSheetVisible(true);
  }

  return (
    <Screen
      isInTabs
      isScrollable={false}
      header={
        <TabHeader title="Routes">
          <IconButton
            icon="add"
            label="Import a route"
            onPress={() => navigation.navigate('ImportGpx')}
          />
        </TabHeader>
      }
    >
      <SyncedList
        items={routes}
        recordsName="routes"
        isLoading={isPending}
        isError={isError}
        onReload={() => void refetch()}
        emptyState={
          <EmptyState
            icon="map-outline"
            title="No routes yet"
            message="Tap “Save route” on a run’s summary to follow it again, or import a GPX file."
            actionLabel="Start run"
            onAction={() => startRun()}
          />
        }
        renderItem={({ item }) => (
          <RouteCard route={item} onRun={() => startRun(item.id)} onMore={() => handleMore(item)} />
        )}
        keyExtractor={(route) => route.id}
      />
      {selectedRoute && (
        <RouteActionsSheet
          key={selectedRoute.id}
          route={selectedRoute}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
