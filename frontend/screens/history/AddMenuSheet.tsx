import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface AddMenuSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function AddMenuSheet({ isVisible, onClose }: AddMenuSheetProps) {
  const navigation = useNavigation();

  function openScreen(name: 'AddWorkout' | 'ImportGpx' | 'ImportHealth') {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isVisible={isVisible} title="Add to your history" onClose={onClose}>
      <View>
        <ListRow
          icon="rowing"
          title="Add workout"
          subtitle="Treadmill, bike, elliptical or rowing"
          onPress={() => openScreen('AddWorkout')}
        />
        <Divider />
        <ListRow
          icon="document-attach-outline"
          title="Import GPX"
          subtitle="Runs exported from another app"
          onPress={() => openScreen('ImportGpx')}
        />
        <Divider />
        <ListRow
          icon="heart-outline"
          title="Import from Health"
          subtitle="Workouts that your watch recorded"
          onPress={() => openScreen('ImportHealth')}
        />
      </View>
    </Sheet>
  );
}
