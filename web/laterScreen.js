import { useEffect, useState } from 'react';

// Long enough for the first screen to be drawn on a slow phone.
const LOAD_AFTER_MS = 2000;

/**
 * A screen that loads soon after the start, or at once if it is opened sooner. React's `lazy`
 * would hold it back 300 ms even when it has loaded.
 */
export function laterScreen(loadArea, name) {
  let Loaded;
  const load = async () => {
    Loaded = (await loadArea()).default[name];
  };
  // A failure here is met again, and shown, when the screen is opened.
  setTimeout(() => load().catch(() => {}), LOAD_AFTER_MS);

  const LaterScreen = props => {
    const [outcome, setOutcome] = useState();
    useEffect(() => {
      if (!Loaded) {
        load().then(
          () => setOutcome({}),
          error => setOutcome({ error }),
        );
      }
    }, []);
    if (outcome?.error) {
      throw outcome.error;
    }
    return Loaded ? <Loaded {...props} /> : null;
  };
  return LaterScreen;
}
