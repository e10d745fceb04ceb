import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SPACE } from '../theme/metrics';
import { EmptyCard } from './States';

/** The app's outermost view. If anything inside it fails to render, it offers to start again from what is stored. */
export class Frame extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch = () => SplashScreen.hide();

  override render() {
    const restart = { label: 'Start again', onPress: () => this.setState({ failed: false }) };
    return (
      <GestureHandlerRootView>
        <StatusBar style="light" />
        {this.state.failed ? (
          <View style={styles.failure}>
            <EmptyCard
              icon="alert-circle-outline"
              title="Something went wrong"
              text="Your saved teams are still here."
              action={restart}
            />
          </View>
        ) : (
          <SafeAreaProvider>{this.props.children}</SafeAreaProvider>
        )}
      </GestureHandlerRootView>
    );
  }
}

const styles = StyleSheet.create({ failure: { flex: 1, justifyContent: 'center', padding: SPACE.lg } });
