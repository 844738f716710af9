import 'react-native-svg';

// Single icons are imported as TypeScript source, which passes className to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
