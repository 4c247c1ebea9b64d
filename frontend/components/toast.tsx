import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';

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

/** Each modal needs its own host. One that unmounts passes its visible toast to the next host. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef<ToastShowParams>(null);

  useEffect(
    () => () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    },
    [],
  );

  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + spacing.xs}
      visibilityTime={VISIBILITY_MS}
      onShow={(params) => (visibleToastRef.current = params)}
      onHide={() => (visibleToastRef.current = null)}
    />
  );
}

function showToast(type: 'error' | 'success' | 'info', title: string, body?: string): void {
  Toast.show({ type, text1: title, text2: body });
  AccessibilityInfo.announceForAccessibility(body ? `${title}. ${body}` : title);
}

export function hideToast(): void {
  Toast.hide();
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
