import Toast from 'react-native-toast-message';

export interface ToastContent {
  title: string;
  detail?: string;
  tone?: 'success' | 'error' | 'info';
  onPress?: () => void;
}

export function showToast(content: ToastContent): void {
  Toast.show({type: 'card', props: content});
}
