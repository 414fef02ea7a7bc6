import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateCard } from '@/shared/ui';

/** After a rendering error, offers to mount `children` again from their initial state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    // An error during start-up would otherwise stay hidden behind the splash screen.
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background p-5">
        <StateCard
          icon="compass-outline"
          title="Something went wrong"
          message="Your saved places, bookings and reports are safe."
          action={{ label: 'Back to the map', onPress: () => this.setState({ hasError: false }) }}
        />
      </View>
    );
  }
}
