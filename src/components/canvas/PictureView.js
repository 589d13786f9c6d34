// Displays what `draw(canvas)` draws. It records a new picture, at most once per frame, when `draw`
// or one of `observables` changes; only this component re-renders.

import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useFrameThrottle } from '../../hooks/useFrameThrottle.js';
import { recordPicture } from '../../render/recordPicture.js';

function disposePictures(pictures) {
  pictures.forEach((picture) => picture.dispose());
}

export default function PictureView({ size, draw, observables }) {
  const { reportCrash } = useFeedback();
  const [picture, setPicture] = useState(null);
  // Oldest first. React may skip a picture, so an effect per picture would leak some.
  const undisposedPictures = useRef([]);

  const requestFrame = useFrameThrottle(() => {
    try {
      const nextPicture = recordPicture(size, draw);
      undisposedPictures.current.push(nextPicture);
      setPicture(nextPicture);
    } catch (error) {
      reportCrash(error);
    }
  });

  useEffect(() => requestFrame(), [size, draw, requestFrame]);

  useEffect(() => {
    const unsubscribers = observables.map((observable) => observable.subscribe(requestFrame));
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [observables, requestFrame]);

  useEffect(() => {
    const pictures = undisposedPictures.current;
    disposePictures(pictures.splice(0, pictures.indexOf(picture)));
  }, [picture]);

  useEffect(() => {
    const pictures = undisposedPictures.current;
    return () => disposePictures(pictures.splice(0));
  }, []);

  return picture && <SkiaPictureView picture={picture} style={styles.view} />;
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
