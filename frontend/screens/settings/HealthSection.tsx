import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useHealthPermission } from '../../hooks/useHealthPermission';

export function HealthSection() {
  const navigation = useNavigation();
  const { permission, storeName, statusText, requestPermission, openSettings } =
    useHealthPermission();
  const isAvailable = permission !== 'unavailable';

  function handlePress() {
    if (permission === 'undetermined') void requestPermission();
    else openSettings();
  }

  return (
    <ListGroup title="Health">
      <ListRow
        icon="heart"
        title={storeName}
        subtitle={statusText}
        onPress={isAvailable ? handlePress : undefined}
      />
      {isAvailable && (
        <ListRow
          icon="watch"
          title="Import from Health"
          subtitle="Earn beers for workouts from your watch"
          onPress={() => navigation.navigate('ImportHealth')}
        />
      )}
    </ListGroup>
  );
}
