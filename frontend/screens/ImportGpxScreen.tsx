import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { SectionHeader } from '../components/SectionHeader';
import { Text } from '../components/Text';
import { formatBeers, formatCount } from '../domain/format';
import { useImportGpx, type GpxFileResult, type ImportProgress } from '../hooks/useImportGpx';
import type { RootScreenProps } from '../navigation/types';
import { spacing } from '../theme';
import { FileResultCard } from './importGpx/FileResultCard';

/** Files that need the runner's attention come first, so that a long list cannot hide them. */
const RESULT_RANKS = { refused: 0, possibleWalk: 1, route: 2, imported: 3, duplicate: 4 };

function sortResults(results: GpxFileResult[]): GpxFileResult[] {
  return [...results].sort((a, b) => RESULT_RANKS[a.outcome.kind] - RESULT_RANKS[b.outcome.kind]);
}

function ProgressCard({ progress }: { progress: ImportProgress }) {
  const { fileName, fileIndex, fileCount, fraction } = progress;
  const title = fileCount === 1 ? 'Importing…' : `Importing ${fileIndex + 1} of ${fileCount}…`;
  return (
    <Card style={styles.progress}>
      <View>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
      </View>
      <ProgressBar value={fraction} label="Import progress" />
    </Card>
  );
}

function ImportTotals({ results }: { results: GpxFileResult[] }) {
  const runs = results.flatMap(({ outcome }) =>
    outcome.kind === 'imported' ? outcome.workout : [],
  );
  if (runs.length === 0) return null;
  const beers = runs.reduce((sum, run) => sum + run.beersEarned, 0);
  return (
    <View aria-live="polite">
      <SectionHeader
        title={`${formatCount(runs.length, 'run')} added`}
        detail={formatBeers(beers)}
      />
    </View>
  );
}

export function ImportGpxScreen({ navigation }: RootScreenProps<'ImportGpx'>) {
  const { importFiles, confirmRun, isImporting, hasPickerFailed, progress, results } =
    useImportGpx();
  const hasResults = results.length > 0;

  return (
    <Screen
      header={<ScreenHeader title="Import GPX" onClose={navigation.goBack} />}
      footer={
        <>
          <Button
            label={hasResults ? 'Choose more files' : 'Choose files'}
            variant={hasResults ? 'secondary' : 'primary'}
            isLoading={isImporting}
            onPress={importFiles}
          />
          {hasResults && !isImporting && <Button label="Done" onPress={navigation.goBack} />}
        </>
      }
    >
      {hasPickerFailed && (
        <Notice icon="alert-circle" tone="error">
          Couldn’t open your files. Please try again.
        </Notice>
      )}
      {progress && <ProgressCard progress={progress} />}
      {!progress && !hasResults && (
        <EmptyState
          icon="document-attach-outline"
          title="Bring your runs with you"
          message="Export GPX files from Strava, Garmin or any other running app, then choose one or several here. A file without timestamps can be saved as a route."
        />
      )}
      <ImportTotals results={results} />
      {sortResults(results).map((result) => (
        <FileResultCard key={result.id} result={result} onConfirmRun={confirmRun} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
});
