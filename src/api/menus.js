import { api } from './client';
import { listenTo } from './socket';

const menuTopic = dispensaryId => `menus:${dispensaryId}`;

/** Replaces one product's object, and returns the same menu if nothing is new. */
export function withStockUpdate(menu, update) {
  const { productId, stock, updatedAt, version } = update;
  const index = menu.items.findIndex(product => product.id === productId);
  const product = menu.items[index];
  // Several products can change in one version, so each remembers its own.
  if (!product || version <= (product.stockVersion ?? menu.version)) {
    return menu;
  }
  const items = [...menu.items];
  items[index] = { ...product, stock, updatedAt, stockVersion: version };
  return { ...menu, items };
}

async function fetchMenu(dispensaryId, signal) {
  // An update can overtake the answer that it makes out of date.
  const overtaking = [];
  const stopListening = listenTo(menuTopic(dispensaryId), {
    events: { stock_update: update => overtaking.push(update) },
  });
  try {
    const path = `/dispensaries/${dispensaryId}/menu`;
    const menu = await api.get(path, { signal });
    return overtaking.reduce(withStockUpdate, menu);
  } finally {
    stopListening();
  }
}

export const menuQuery = dispensaryId => ({
  queryKey: ['menu', dispensaryId],
  queryFn: ({ signal }) => fetchMenu(dispensaryId, signal),
  meta: { keepOffline: true, live: true },
});

/** Keeps the cached menu in step with its topic. Returns a function that stops. */
export function followMenu(queryClient, dispensaryId, onLiveChange) {
  const { queryKey } = menuQuery(dispensaryId);
  const loaded = () => queryClient.getQueryState(queryKey);
  const refetch = () =>
    queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });

  // A fetch already under way may have been answered before this version.
  async function reach(version = Infinity) {
    if (queryClient.isFetching({ queryKey })) {
      await refetch();
    }
    if (!(loaded()?.data?.version >= version)) {
      await refetch();
    }
  }

  return listenTo(menuTopic(dispensaryId), {
    onJoin(reply, isRejoin) {
      reach(isRejoin ? undefined : reply.version);
    },
    onLiveChange,
    events: {
      menu_changed: ({ version }) => reach(version),
      stock_update(update) {
        const menu = loaded()?.data;
        const updated = menu && withStockUpdate(menu, update);
        if (updated !== menu) {
          queryClient.setQueryData(queryKey, updated, {
            updatedAt: loaded().dataUpdatedAt,
          });
        }
      },
    },
  });
}
