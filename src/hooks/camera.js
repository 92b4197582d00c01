import { useState } from 'react';
import { takePhoto } from '../services/camera';

/**
 * `take({ facing })` resolves to a photo, or to null. `problem` is then
 * 'denied' or 'failed', for CameraNotice, or null if the user backed out.
 */
export function useCamera() {
  const [problem, setProblem] = useState(null);

  async function take(options) {
    const { status, uri } = await takePhoto(options);
    setProblem(status === 'denied' || status === 'failed' ? status : null);
    return status === 'taken' ? { uri } : null;
  }

  return { take, problem };
}
