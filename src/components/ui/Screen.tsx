import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, type Tone } from '../../theme';
import { ToneContext } from './ToneContext';

interface ScreenProps {
  children: ReactNode;
  tone?: Tone;
  backgroundColor?: string;
  /** The tab bar covers the bottom inset itself. */
  isTab?: boolean;
  /** For a screen with text fields: its content ends above the keyboard. */
  avoidsKeyboard?: boolean;
  hidesStatusBar?: boolean;
}

/** The root of every screen: background, safe area, status bar and tone. */
export function Screen({
  children,
  tone = 'light',
  backgroundColor,
  isTab,
  avoidsKeyboard = false,
  hidesStatusBar,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isLight = tone === 'light';
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <ToneContext value={tone}>
      {isFocused && (
        <StatusBar
          barStyle={isLight ? 'dark-content' : 'light-content'}
          hidden={hidesStatusBar}
        />
      )}
      {/* Android draws edge to edge and no longer resizes the window, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        keyboardVerticalOffset={-paddingBottom}
        style={[
          styles.fill,
          {
            backgroundColor:
              backgroundColor ?? (isLight ? colors.page : colors.night),
          },
        ]}
      >
        <View
          style={[
            styles.fill,
            {
              paddingTop: insets.top,
              paddingLeft: insets.left,
              paddingRight: insets.right,
              paddingBottom,
            },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
