import { createSelector, createSlice, nanoid } from '@reduxjs/toolkit';

/**
 * One store's cart. A line is `{ product, qty, flag? }`, where `product` is a
 * snapshot and `flag` is `{ reason, ... }`. This slice sets the reasons
 * `reduced` and `sold_out`, each with `wanted`. A flagged line may have qty 0:
 * it stays to explain itself, and is not ordered.
 *
 * `checkout.key` is the idempotency key. It is made with the cart, so it is on
 * disk long before Confirm, and it lasts until the cart is emptied or replaced.
 */
const emptyCart = {
  dispensaryId: null,
  storeName: null,
  lines: [],
  checkout: null,
};

const withKey = payload => ({ payload, meta: { key: nanoid() } });

const newCart = ({ payload: { dispensaryId, storeName }, meta }) => ({
  dispensaryId,
  storeName,
  lines: [],
  checkout: { key: meta.key },
});

const lineOf = (cart, productId) =>
  cart.lines.find(line => line.product.id === productId);

function putLine(cart, line) {
  const index = cart.lines.findIndex(
    ({ product }) => product.id === line.product.id,
  );
  cart.lines[index < 0 ? cart.lines.length : index] = line;
}

function mergeLine(cart, { product, qty, flag }) {
  const wanted = (lineOf(cart, product.id)?.qty ?? 0) + qty;
  const available = Math.min(wanted, product.stock);
  const shortage = available < wanted && {
    reason: available === 0 ? 'sold_out' : 'reduced',
    wanted,
  };
  const shown = shortage ? { ...flag, ...shortage } : flag;
  if (available > 0 || shown) {
    putLine(cart, { product, qty: available, ...(shown && { flag: shown }) });
  }
}

function removeLine(cart, productId) {
  cart.lines = cart.lines.filter(({ product }) => product.id !== productId);
}

/** Edits this store's cart, or a new one, and never another store's. */
const editing = edit => ({
  prepare: withKey,
  reducer(state, action) {
    if (state.lines.length === 0) {
      Object.assign(state, newCart(action));
    }
    if (state.dispensaryId === action.payload.dispensaryId) {
      edit(state, action.payload);
    }
    forgetIfEmpty(state);
  },
});

function forgetIfEmpty(cart) {
  if (cart.lines.length === 0) {
    Object.assign(cart, emptyCart);
  }
}

const slice = createSlice({
  name: 'cart',
  initialState: emptyCart,
  reducers: {
    /** `{ dispensaryId, storeName, product, qty }`; 0 removes the line. */
    quantitySet: editing((cart, { product, qty }) => {
      const available = Math.min(qty, product.stock);
      if (available > 0) {
        putLine(cart, { product, qty: available });
      } else {
        removeLine(cart, product.id);
      }
    }),
    /** `{ dispensaryId, storeName, lines }`, added to what is there. */
    linesMerged: editing((cart, { lines }) =>
      lines.forEach(line => mergeLine(cart, line)),
    ),
    /** `{ dispensaryId, storeName, lines }`, in place of what is there. */
    cartReplaced: {
      prepare: withKey,
      reducer(_state, action) {
        const cart = newCart(action);
        action.payload.lines.forEach(line => mergeLine(cart, line));
        forgetIfEmpty(cart);
        return cart;
      },
    },
    lineRemoved(state, { payload: productId }) {
      removeLine(state, productId);
      forgetIfEmpty(state);
    },
    /** Newer fields for the snapshots, as `[{ id, ... }]`. Quantities stay. */
    productsRefreshed(state, { payload: products }) {
      products.forEach(product => {
        const line = lineOf(state, product.id);
        if (line) {
          Object.assign(line.product, product);
        }
      });
    },
    /** Choices that a retry after a restart must repeat, such as the slot. */
    checkoutChanged(state, { payload: choices }) {
      if (state.checkout) {
        Object.assign(state.checkout, choices);
      }
    },
    cartCleared: () => emptyCart,
  },
});

export const {
  quantitySet,
  linesMerged,
  cartReplaced,
  lineRemoved,
  productsRefreshed,
  checkoutChanged,
  cartCleared,
} = slice.actions;

export const selectCart = state => state.cart;

export const selectCartCount = state =>
  state.cart.lines.reduce((count, line) => count + line.qty, 0);

export const selectQuantity = (state, productId) =>
  lineOf(state.cart, productId)?.qty ?? 0;

/** The `items` of a quote or a reservation. */
export const selectCartItems = createSelector(
  [state => state.cart.lines],
  lines =>
    lines
      .filter(line => line.qty > 0)
      .map(({ product, qty }) => ({ productId: product.id, qty })),
);

export default slice.reducer;
