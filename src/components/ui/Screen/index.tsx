import { createContext, type ReactNode, use, useState } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/themes/tokens';
import { useTheme } from '@/themes/useTheme';

import { EdgeFades } from '../EdgeFades';
import { Header, type HeaderProps } from './Header';

/** What every screen shows below its header: the running metronome's stop control. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The space kept below a focused field, for its hint or its error. */
const FIELD_FOOTNOTE_HEIGHT = 48;

interface ScreenProps extends HeaderProps {
  /** `scroll` scrolls the children inside the gutter. `fill` gives them the bare remaining space. */
  layout?: 'scroll' | 'fill';
  /** Keeps the focused field and the footer above the keyboard. */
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
  const [formFooterHeight, setFormFooterHeight] = useState(0);
  // On a tab, the tab bar covers the bottom inset.
  const bottomInset = headerProps.header === 'tab' ? 0 : insets.bottom;
  const isForm = hasTextInput && layout === 'scroll';

  const frameStyle = [
    styles.fill,
    {
      backgroundColor: colors.page,
      paddingTop: insets.top,
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
  ];
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled' as const,
    alwaysBounceVertical: false,
    contentContainerStyle: [
      styles.content,
      { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) },
      contentStyle,
    ],
  };
  const footerStyle = [styles.footer, { paddingBottom: bottomInset + spacing.small }];

  const scrollView = <ScrollView {...scrollProps}>{children}</ScrollView>;
  const scrollArea = footer && !background ? <EdgeFades>{scrollView}</EdgeFades> : scrollView;

  const body = isForm ? (
    <>
      <KeyboardAwareScrollView
        bottomOffset={formFooterHeight - bottomInset + FIELD_FOOTNOTE_HEIGHT}
        {...scrollProps}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setFormFooterHeight(nativeEvent.layout.height)}
        style={[footerStyle, { backgroundColor: colors.page }]}
      >
        {footer}
      </KeyboardStickyView>
    </>
  ) : (
    <>
      {layout === 'fill' ? <View style={[styles.fill, contentStyle]}>{children}</View> : scrollArea}
      {footer && <View style={footerStyle}>{footer}</View>}
    </>
  );

  const page = (
    <>
      {background}
      <Header {...headerProps} />
      {use(ScreenBannerContext)}
      {body}
    </>
  );
  if (!hasTextInput || isForm) return <View style={frameStyle}>{page}</View>;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={frameStyle}
    >
      {page}
    </KeyboardAvoidingView>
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
