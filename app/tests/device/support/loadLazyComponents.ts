import {
  AccessibilityInfo,
  ActivityIndicator,
  Animated,
  Image,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
} from 'react-native';

/**
 * React Native loads each export on first access. With a cold Jest cache that means seconds of
 * transpiling, which importing this module moves out of the first test and its timeout.
 */
void [
  AccessibilityInfo,
  ActivityIndicator,
  Animated.View,
  Image,
  KeyboardAvoidingView,
  Modal,
  ScrollView,
];
