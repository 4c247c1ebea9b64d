import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { radii, shadows, spacing, type ColorName } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VISIBILITY_MS = 5000;

function renderToast(params: ToastConfigParams<unknown>, icon: IconName, color: ColorName) {
  return (
    <Card role="alert" aria-hidden={!params.isVisible} variant="highlight" style={styles.toast}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{params.text1}</Text>
        {params.text2 && <Text variant="caption">{params.text2}</Text>}
      </View>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  error: (params) => renderToast(params, 'alert-circle', 'danger'),
  success: (params) => renderToast(params, 'checkmark-circle', 'success'),
  info: (params) => renderToast(params, 'notifications', 'accentText'),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

function showToast(type: 'error' | 'success' | 'info', title: string, body?: string): void {
  Toast.show({ type, text1: title, text2: body });
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
}

export function showErrorToast(message: string): void {
  showToast('error', message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showInfoToast(title: string, body?: string): void {
  showToast('info', title, body);
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    borderRadius: radii.md,
    ...shadows.floating,
  },
  texts: { flex: 1 },
});
