import { useRef } from 'react';

import type { Coordinate, Route } from '../domain/models';
import { encodePolyline, MAX_ROUTE_VERTICES, simplifyPath } from '../domain/polyline';
import { useRouteNameForm } from '../hooks/useRouteNameForm';
import { useCreateRoute } from '../hooks/useRoutes';
import { RouteNameForm } from './RouteNameForm';
import { Sheet } from './Sheet';
import { showSuccessToast } from './toast';

interface SaveRouteSheetProps {
  isVisible: boolean;
  /** Every segment in order, since a route is one line. */
  path: readonly Coordinate[];
  distanceM: number;
  defaultName?: string;
  onClose: () => void;
  onSaved?: (route: Route) => void;
}

export function SaveRouteSheet({
  isVisible,
  path,
  distanceM,
  defaultName = '',
  onClose,
  onSaved,
}: SaveRouteSheetProps) {
  const form = useRouteNameForm(defaultName);
  const createRoute = useCreateRoute();
  // `isPending` arrives a render too late to stop a double tap.
  const isSavingRef = useRef(false);

  function handleSaved(route: Route) {
    form.reset();
    onClose();
    onSaved?.(route);
    showSuccessToast(`Saved “${route.name}” to your routes`);
  }

  function handleSubmit(name: string) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const polyline = encodePolyline(simplifyPath(path, MAX_ROUTE_VERTICES));
    createRoute.mutate(
      { name, polyline, distanceM: Math.round(distanceM) },
      { onSuccess: handleSaved, onSettled: () => (isSavingRef.current = false) },
    );
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Name this route"
      message="Choose it before a run, and the map will show you the way."
      onClose={onClose}
    >
      <RouteNameForm
        form={form}
        submitLabel="Save route"
        isSaving={createRoute.isPending}
        hasFailed={createRoute.isError}
        onSubmit={handleSubmit}
        onCancel={onClose}
      />
    </Sheet>
  );
}
