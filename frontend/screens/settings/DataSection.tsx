import { useNavigation } from '@react-navigation/native';
import * as Linking from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { showErrorToast } from '../../components/toast';
import { useServices } from '../../contexts/ServicesContext';
import { useExportData } from '../../hooks/useExportData';
import { createFullHistoryParams } from '../../navigation/destinations';
import { spacing } from '../../theme';

export function DataSection() {
  const navigation = useNavigation();
  const { apiUrl } = useServices().device;
  const { exportData, isExporting, progress, errorMessage } = useExportData();

  function handleOpenPrivacy() {
    Linking.openURL(`${apiUrl}/privacy`).catch(() => showErrorToast('Couldn’t open a browser.'));
  }

  return (
    <ListGroup title="Your data">
      <ListRow
        icon="time"
        title="Past workouts"
        onPress={() => navigation.navigate('Tabs', createFullHistoryParams(), { pop: true })}
      />
      <ListRow
        icon="document-attach"
        title="Import GPX"
        subtitle="Bring runs and routes from another app"
        onPress={() => navigation.navigate('ImportGpx')}
      />
      <View>
        <ListRow
          icon="download"
          title="Export my data"
          subtitle={isExporting ? 'Packing your archive…' : 'Every workout, track and route'}
          onPress={isExporting ? undefined : exportData}
        />
        {isExporting && (
          <View style={styles.status}>
            <ProgressBar value={progress} label="Export progress" />
          </View>
        )}
        {errorMessage && (
          <View style={styles.status}>
            <Notice icon="alert-circle" tone="error">
              {errorMessage}
            </Notice>
          </View>
        )}
      </View>
      <ListRow icon="shield-checkmark" title="Privacy policy" onPress={handleOpenPrivacy} />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: spacing.sm },
});
