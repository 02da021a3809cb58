// NativeWind's types extend the root's react-native, and this app has the tvOS fork.
import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    className?: string;
  }
}
