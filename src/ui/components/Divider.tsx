import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';

export const Divider = memo(function Divider(): ReactNode {
  return <View style={[styles.line, useTheme().fill.line]} />;
});

const styles = StyleSheet.create({ line: { height: 1 } });
