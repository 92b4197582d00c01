import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { offerToCopy } from '../components/overlays/copying';
import { choose } from '../components/overlays/dialogs';
import { DIRECTIONS_APPS, openDirections } from '../services/directions';
import { mapsAppChosen, selectPreferences } from '../store/preferences';

// A browser has no maps app of its own.
const APPS = DIRECTIONS_APPS.filter(
  app => app !== 'device' || Platform.OS !== 'web',
);
const ICONS = { device: 'map-outline', google: 'google-maps', waze: 'waze' };

/**
 * `open({ lat, lng, name, address })` goes straight to the remembered maps app,
 * named by `appName`. `chooseApp()` changes it.
 */
export function useDirections() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const app = useSelector(state => selectPreferences(state).mapsApp) ?? APPS[0];
  const nameOf = key =>
    t(`device.directions.apps.${key}`, { context: Platform.OS });

  async function open({ lat, lng, name, address }) {
    if (!(await openDirections({ app, lat, lng, name }))) {
      await offerToCopy(t('device.directions.failed'), address);
    }
  }

  async function chooseApp() {
    const chosen = await choose({
      title: t('device.directions.choose'),
      value: app,
      options: APPS.map(value => ({
        value,
        label: nameOf(value),
        icon: ICONS[value],
      })),
    });
    if (chosen) {
      dispatch(mapsAppChosen(chosen));
    }
  }

  return { open, chooseApp, appName: nameOf(app) };
}
