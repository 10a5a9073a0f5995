import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../tokens';
import { useToastLayout } from './toastLayout';

interface Props {
  bottom: number;
  besideButton: boolean;
}

/** Shortens a screen's scrolling area by the toast's height while one shows. */
export function ToastSpace({ bottom, besideButton }: Props): ReactNode {
  const focused = useIsFocused();
  const height = useToastLayout(state =>
    focused && state.shown ? state.height : 0,
  );
  useLayoutEffect(() => {
    if (focused) useToastLayout.setState({ bottom, besideButton });
  }, [focused, bottom, besideButton]);
  return height > 0 ? (
    <View style={{ height: height + space.sm + space.xs }} />
  ) : null;
}
