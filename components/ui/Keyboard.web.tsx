// A browser moves its own viewport for the keyboard, and is spared the animation library that phones need for it.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard, ScrollView as FormScroll, View as KeyboardInset } from 'react-native';
