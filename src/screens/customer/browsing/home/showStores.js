/** Goes to Home from any tab, with these store filters on. */
export const showStores = (navigation, filters) =>
  navigation.navigate('HomeTab', {
    screen: 'Home',
    params: { filters },
    pop: true,
  });
