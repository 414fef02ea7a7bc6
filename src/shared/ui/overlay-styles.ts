import { StyleSheet } from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** The view's children receive touches; the space between them passes touches to what is beneath. */
  passThrough: { pointerEvents: 'box-none' },
});
