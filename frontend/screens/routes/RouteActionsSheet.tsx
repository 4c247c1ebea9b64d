import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { RouteNameForm } from '../../components/RouteNameForm';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast';
import type { Route } from '../../domain/models';
import { useExportRouteGpx } from '../../hooks/useExportGpx';
import { useRouteNameForm } from '../../hooks/useRouteNameForm';
import { useDeleteRoute, useRenameRoute } from '../../hooks/useRoutes';

type Step = 'menu' | 'rename' | 'delete';

interface RouteActionsSheetProps {
  route: Route;
  isVisible: boolean;
  onClose: () => void;
}

/** One sheet whose content changes, because iOS cannot open a modal while another closes. */
export function RouteActionsSheet({ route, isVisible, onClose }: RouteActionsSheetProps) {
  const [step, setStep] = useState<Step>('menu');
  const [wasVisible, setWasVisible] = useState(isVisible);
  const form = useRouteNameForm(route.name);
  const renameRoute = useRenameRoute();
  const deleteRoute = useDeleteRoute();
  const exportRoute = useExportRouteGpx();

  // Resetting on opening, not on closing, keeps the content still while the sheet fades out.
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setStep('menu');
  }

  function handleExport() {
    if (!exportRoute.isPending) exportRoute.mutate(route, { onSuccess: onClose });
  }

  function handleDelete() {
    deleteRoute.mutate(route.id, {
      onSuccess: onClose,
      onError: () => showErrorToast('Couldn’t delete the route. Please try again.'),
    });
  }

  const texts = {
    menu: { title: route.name },
    rename: { title: 'Rename route' },
    delete: {
      title: 'Delete this route?',
      message: `“${route.name}” will be removed. The runs that followed it stay in your history.`,
    },
  }[step];

  return (
    <Sheet isVisible={isVisible} onClose={onClose} {...texts}>
      {step === 'menu' && (
        <View>
          <ListRow icon="pencil" title="Rename" onPress={() => setStep('rename')} />
          <Divider />
          <ListRow icon="share-outline" title="Export GPX" onPress={handleExport} />
          <Divider />
          <ListRow
            icon="trash-outline"
            title="Delete"
            isDestructive
            onPress={() => setStep('delete')}
          />
        </View>
      )}
      {step === 'rename' && (
        <RouteNameForm
          form={form}
          submitLabel="Save name"
          isSaving={renameRoute.isPending}
          hasFailed={renameRoute.isError}
          onSubmit={(name) => renameRoute.mutate({ id: route.id, name }, { onSuccess: onClose })}
          onCancel={onClose}
        />
      )}
      {step === 'delete' && (
        <>
          <Button
            label="Delete route"
            variant="danger"
            isLoading={deleteRoute.isPending}
            onPress={handleDelete}
          />
          <Button label="Cancel" variant="secondary" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
