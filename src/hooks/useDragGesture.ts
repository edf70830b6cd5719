import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

/** Only an up-and-down drag, so that the sideways swipe still goes back. */
export const useDragGesture = () => useState(() => Gesture.Pan().activeOffsetY([-4, 4]))[0];
