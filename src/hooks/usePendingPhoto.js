import { useEffect, useEffectEvent } from 'react';
import { useFeedback } from '../context/FeedbackContext.js';
import { useServices } from '../context/ServicesContext.js';
import { takePendingPhoto } from '../services/photoPicking.js';

/** On mount, calls `onPendingPhoto({ asset, projectId })` if a pick outlived the previous run. */
export function usePendingPhoto(onPendingPhoto) {
  const services = useServices();
  const { reportError } = useFeedback();
  const handlePendingPhoto = useEffectEvent(onPendingPhoto);

  useEffect(() => {
    takePendingPhoto(services).then(
      (pendingPhoto) => pendingPhoto && handlePendingPhoto(pendingPhoto),
      (error) => reportError(error, 'tasks.import.failure'),
    );
  }, [services, reportError]);
}
