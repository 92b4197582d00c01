import { useTranslation } from 'react-i18next';
import { toast } from '../../../../components';
import {
  callOrCopy,
  copyAndTell,
  offerToCopy,
} from '../../../../components/overlays/copying';
import { useDirections } from '../../../../hooks/directions';
import { openLink, shareText } from '../../../../services/sharing';

/** The ways to reach a store. One that no app takes leaves something to copy. */
export function useContact(store) {
  const { t } = useTranslation();
  const directions = useDirections();
  return {
    mapsAppName: directions.appName,
    chooseMapsApp: directions.chooseApp,
    getDirections: () => directions.open(store),
    copyAddress: () => copyAndTell(store.address),
    async shareAddress() {
      const outcome = await shareText(`${store.name}\n${store.address}`);
      if (outcome === 'copied') {
        toast.success(t('device.copy.done'), store.address);
      } else if (outcome === 'failed') {
        await offerToCopy(t('browsing.info.shareFailed'), store.address);
      }
    },
    call: () => callOrCopy(store.phone),
    async openWebsite() {
      if (!(await openLink(store.website))) {
        await offerToCopy(t('browsing.info.websiteFailed'), store.website);
      }
    },
  };
}
