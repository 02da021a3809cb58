import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { EmptyState } from './empty-state';

/** Turns a fault in a screen into a way back instead of a blank page. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon={TriangleAlert}
          title="Something went wrong"
          hint="Your log and any running workout are still on this device."
        >
          <Button label="Try again" onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </View>
    );
  }
}
