import { useEffect, useState } from 'react';
import { discardPhoto, takePhoto } from '../services/camera';

/**
 * `take({ facing })` resolves to a photo, or to null. `problem` is then
 * 'denied' or 'failed', for CameraNotice, or null if the user backed out.
 * Every photo is deleted from the phone when the calling component leaves.
 */
export function useCamera() {
  const [problem, setProblem] = useState(null);
  const [taken] = useState([]);
  useEffect(() => () => taken.splice(0).forEach(discardPhoto), [taken]);

  async function take(options) {
    const { status, uri } = await takePhoto(options);
    setProblem(status === 'denied' || status === 'failed' ? status : null);
    if (status !== 'taken') {
      return null;
    }
    taken.push({ uri });
    return { uri };
  }

  return { take, problem };
}
