import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { useFeedback } from '../context/FeedbackContext.js';
import { useProjects } from '../context/ProjectsContext.js';
import { isSecondTapOfButtonPress } from '../utils/doubleTap.js';
import { createTouchTracker } from '../utils/touchTracker.js';
import { useObservable } from './useObservable.js';

/** The callbacks run on the UI thread, so they only manage the gesture and forward the touches. */
function createTouchGesture(handleTouches) {
  return Gesture.Manual()
    .onTouchesDown((event, manager) => {
      'worklet';
      const isFirstTouch = event.numberOfTouches === event.changedTouches.length;
      if (isFirstTouch) manager.activate();
      scheduleOnRN(handleTouches, 'down', event.changedTouches);
    })
    .onTouchesMove((event) => {
      'worklet';
      scheduleOnRN(handleTouches, 'move', event.changedTouches);
    })
    .onTouchesUp((event, manager) => {
      'worklet';
      scheduleOnRN(handleTouches, 'up', event.changedTouches);
      if (event.numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((event) => {
      'worklet';
      scheduleOnRN(handleTouches, 'cancel', event.changedTouches);
    });
}

/** Returns a gesture that reports raw touches to `handler`; see createTouchTracker. */
export function useTouchGesture(handler) {
  const feedback = useFeedback();
  // On Android, gestures reach a view through the transparent task overlay.
  const isEnabled = useObservable(feedback.state, 'taskName') === null;
  const { session } = useProjects();
  const [trackTouches] = useState(createTouchTracker);
  const handleTouches = useLatestCallback((phase, changedTouches) => {
    if (phase === 'down' && changedTouches.some(isSecondTapOfButtonPress)) return;
    try {
      const touchCount = trackTouches(handler, phase, changedTouches);
      session.setTouching(touchCount > 0);
    } catch (error) {
      feedback.reportCrash(error);
    }
  });
  // A view that unmounts under a finger reports no end of the touch.
  useEffect(() => () => session.setTouching(false), [session]);
  return useMemo(
    () => createTouchGesture(handleTouches).enabled(isEnabled),
    [handleTouches, isEnabled],
  );
}
