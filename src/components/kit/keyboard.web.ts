// Browsers resize the page and scroll to the focused input themselves.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardProvider = Fragment;
export const KeyboardAwareScrollView = ScrollView;
export const KeyboardStickyView = View;
