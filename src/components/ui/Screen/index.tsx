import { createContext, type ReactNode, use } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { Header, type HeaderProps } from './Header';

/** What every screen shows below its header: the running metronome's stop control. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps extends HeaderProps {
  /** `scroll` scrolls the children inside the gutter. `fill` gives them the bare remaining space. */
  layout?: 'scroll' | 'fill';
  /** Keeps the children and the footer above the keyboard. */
  hasTextInput?: boolean;
  /** Stays below the children, inside the gutter. */
  footer?: ReactNode;
  /** Drawn behind everything, the status bar included. */
  background?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  layout = 'scroll',
  hasTextInput = false,
  footer,
  background,
  contentStyle,
  children,
  ...headerProps
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = headerProps.header === 'tab' ? 0 : insets.bottom;

  const body = (
    <>
      <Header {...headerProps} />
      {use(ScreenBannerContext)}
      {layout === 'fill' ? (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.small }]}>
          {footer}
        </View>
      )}
    </>
  );
  const frame = {
    backgroundColor: colors.page,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return hasTextInput ? (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, frame]}
    >
      {background}
      {body}
    </KeyboardAvoidingView>
  ) : (
    <View style={[styles.fill, frame]}>
      {background}
      {body}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  footer: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingTop: spacing.small },
});
