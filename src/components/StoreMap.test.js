import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import StoreMap from './StoreMap';

const store = { name: 'Fine & Dandy', lat: 41.77, lng: -72.52 };

test('the map has both pins and the radius, and describes itself', () => {
  render(
    <StoreMap store={store} radiusKm={20} home={{ lat: 41.8, lng: -72.6 }} />,
  );
  expect(
    screen.getByLabelText(
      'Map of Fine & Dandy, which delivers within 12.4 miles',
    ),
  ).toBeTruthy();
  expect(screen.getAllByTestId('map-marker')).toHaveLength(2);
  expect(screen.getByTestId('map-circle').props.radius).toBe(20_000);
});

test('without a Google key only iOS has a map', () => {
  const setting = jest.replaceProperty(
    globalThis.buildSettings,
    'hasMapsKey',
    false,
  );
  render(<StoreMap store={store} />);
  setting.restore();
  expect(screen.queryAllByTestId('map')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
