import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { SPACE } from '../theme/metrics';
import { EmptyCard } from './States';

const Failure = ({ onRestart }: { onRestart: () => void }) => (
  <View style={[styles.failure, { backgroundColor: useTheme().colours.page }]}>
    <EmptyCard
      icon="alert-circle-outline"
      title="Something went wrong"
      text="Your saved teams are still here."
      action={{ label: 'Start again', onPress: onRestart }}
    />
  </View>
);

/** The app's outermost view. If anything inside it fails to render, it offers to start again from what is stored. */
export class Frame extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch = () => SplashScreen.hide();

  override render() {
    return (
      <GestureHandlerRootView>
        <StatusBar style="light" />
        {this.state.failed ? (
          <Failure onRestart={() => this.setState({ failed: false })} />
        ) : (
          <SafeAreaProvider>{this.props.children}</SafeAreaProvider>
        )}
      </GestureHandlerRootView>
    );
  }
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', padding: SPACE.lg } });
