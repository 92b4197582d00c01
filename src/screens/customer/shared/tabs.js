const showRoot = (navigation, screen, params) =>
  navigation.navigate(`${screen}Tab`, { screen, params, pop: true });

/** Goes to Home from any tab. `filters`, if given, replace its store filters. */
export const showStores = (navigation, filters) =>
  showRoot(navigation, 'Home', filters && { filters });

export const showCart = navigation => showRoot(navigation, 'Cart');

export const showOrders = navigation => showRoot(navigation, 'Orders');
