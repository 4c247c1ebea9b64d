/** A tab on the edge of the preview that opens the simulated phone's controls. */
import { useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { PhoneControls, type PhoneControlsProps } from './PhoneControls';
import type { SignInCodes } from './signInCodes';

interface Props extends PhoneControlsProps {
  signInCodes: SignInCodes;
}

export function DevControl({ signInCodes, ...phoneProps }: Props) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const code = useSyncExternalStore(signInCodes.subscribe, signInCodes.getCode);
  const surface = { backgroundColor: colors.surface };

  return (
    <>
      {code && (
        <View role="status" style={[styles.mail, surface]}>
          <Icon name="mail-unread-outline" size={20} />
          <Text selectable>
            Preview inbox: your code is <Text variant="bodyStrong">{code}</Text>
          </Text>
        </View>
      )}
      {isOpen ? (
        <View style={[styles.panel, surface]}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <Text variant="heading">Simulated phone</Text>
              <Button label="Done" size="small" onPress={() => setIsOpen(false)} />
            </View>
            <PhoneControls {...phoneProps} />
          </ScrollView>
        </View>
      ) : (
        <Touchable
          aria-label="Simulated phone"
          onPress={() => setIsOpen(true)}
          style={[styles.tab, surface]}
        >
          <Icon name="options-outline" size={14} color="textMuted" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mail: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
  // As narrow as the screens' side padding, so that it covers none of their controls.
  tab: {
    position: 'absolute',
    top: '22%',
    right: 0,
    width: spacing.md,
    minWidth: 0,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: spacing.xs,
    borderBottomLeftRadius: spacing.xs,
    ...shadows.floating,
  },
  panel: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    maxHeight: '55%',
    borderRadius: radii.lg,
    ...shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
