import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { pickPhoto } from '../services/photoPicking.js';
import { useRepeatedPressCheck } from './useRepeatedPressCheck.js';

/**
 * Returns `choosePhoto(source)`, which opens the gallery or the camera, reports any failure and
 * resolves to the picked asset or null. `projectId` is set when picking a background.
 */
export function usePhotoPicker(projectId = null) {
  const services = useServices();
  const feedback = useFeedback();
  const isRepeatedPress = useRepeatedPressCheck();

  return async function choosePhoto(source) {
    if (isRepeatedPress(source)) return null;
    feedback.clearDeniedPermission();
    try {
      return await pickPhoto(services, { source, projectId });
    } catch (error) {
      feedback.reportError(error, `errors.${source}Failed`);
      return null;
    }
  };
}
