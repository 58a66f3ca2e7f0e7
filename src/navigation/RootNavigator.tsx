import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AccountGate } from '@/components/AccountGate';
import { MetronomeIndicator } from '@/components/MetronomeIndicator';
import { ScreenBannerContext } from '@/components/ui/Screen';
import { AcknowledgementsScreen } from '@/screens/Acknowledgements';
import { ChordDetailScreen } from '@/screens/ChordDetail';
import { ChordsScreen } from '@/screens/Chords';
import { CircleScreen } from '@/screens/Circle';
import { ConversationsScreen } from '@/screens/Conversations';
import { EarRoundScreen } from '@/screens/EarRound';
import { EarTrainingScreen } from '@/screens/EarTraining';
import { HandsFreeScreen } from '@/screens/HandsFree';
import { IdentifierScreen } from '@/screens/Identifier';
import { MemoryScreen } from '@/screens/Memory';
import { MetronomeScreen } from '@/screens/Metronome';
import { NoteMapScreen } from '@/screens/NoteMap';
import { PaywallScreen } from '@/screens/Paywall';
import { PlayAlongScreen } from '@/screens/PlayAlong';
import { ScalesScreen } from '@/screens/Scales';
import { ShapesScreen } from '@/screens/Shapes';
import { SignInScreen } from '@/screens/SignIn';
import { TunerScreen } from '@/screens/Tuner';
import { useSessionStore } from '@/stores/sessionStore';
import { useTheme } from '@/themes/useTheme';

import type { RootStackParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Not `presentation: 'modal'`: iOS would draw that above the fullscreen diagram and the toast. */
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

/** iOS 26 goes back on a swipe from anywhere, which would take over a sideways drag. */
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };

const SCREEN_BANNER = <MetronomeIndicator />;

function renderWithAccount({ children }: { children: ReactElement }) {
  return <AccountGate>{children}</AccountGate>;
}

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const isSignedIn = useSessionStore((state) => state.account !== null);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page, border: colors.border },
  };

  return (
    <ScreenBannerContext value={SCREEN_BANNER}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP} />
          <Stack.Screen name="Acknowledgements" component={AcknowledgementsScreen} />
          <Stack.Screen name="Tuner" component={TunerScreen} />
          <Stack.Screen name="Metronome" component={MetronomeScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="Chords" component={ChordsScreen} />
          <Stack.Screen name="ChordDetail" component={ChordDetailScreen} />
          <Stack.Screen name="Scales" component={ScalesScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="Shapes" component={ShapesScreen} />
          <Stack.Screen name="Identifier" component={IdentifierScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="Circle" component={CircleScreen} />
          <Stack.Screen name="NoteMap" component={NoteMapScreen} options={EDGE_SWIPE_ONLY} />
          <Stack.Screen name="EarTraining" component={EarTrainingScreen} />
          <Stack.Screen name="EarRound" component={EarRoundScreen} />
          <Stack.Screen name="PlayAlong" component={PlayAlongScreen} options={SLIDE_UP} />
          {isSignedIn && (
            <Stack.Group screenLayout={renderWithAccount}>
              <Stack.Screen name="Paywall" component={PaywallScreen} options={SLIDE_UP} />
              <Stack.Screen
                name="Conversations"
                component={ConversationsScreen}
                options={EDGE_SWIPE_ONLY}
              />
              <Stack.Screen name="HandsFree" component={HandsFreeScreen} options={SLIDE_UP} />
              <Stack.Screen name="Memory" component={MemoryScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </ScreenBannerContext>
  );
}
