import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import type { Workout } from '../../domain/models';
import { useExportRunGpx } from '../../hooks/useExportGpx';

export function ExportGpxButton({ workout }: { workout: Workout }) {
  const { mutate: exportRun, isPending, progress } = useExportRunGpx();
  return (
    <>
      <Button
        label="Export GPX"
        icon="download-outline"
        variant="text"
        size="small"
        isLoading={isPending}
        onPress={() => exportRun(workout)}
      />
      {isPending && <ProgressBar value={progress} label="Exporting" />}
    </>
  );
}
