import { Skia } from '@shopify/react-native-skia';
import { withResources } from './withResources.js';

/** Records `draw(canvas)` into a Skia picture, which the caller disposes. */
export function recordPicture(size, draw) {
  return withResources((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording({ x: 0, y: 0, ...size }));
    return recorder.finishRecordingAsPicture();
  });
}
