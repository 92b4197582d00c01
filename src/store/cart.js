import { createSelector, createSlice } from '@reduxjs/toolkit';
import { confirmRefused, confirmSent, keyUsed } from './checkout';

/**
 * One store's cart. A line is `{ product, qty, flag? }`, where `product` is a
 * snapshot and `flag` is `{ reason, ... }`. This slice sets the reasons
 * `reduced`, `sold_out` and `over_limit`, each with `wanted`, and `repriced`
 * with `wasCents`. A flagged line may have qty 0: it stays to explain itself,
 * and is not ordered.
 *
 * `isSent` marks the cart that a Confirm was sent for.
 */
const emptyCart = {
  dispensaryId: null,
  storeName: null,
  lines: [],
  slotStart: null,
  isSent: false,
};

const newCart = ({ dispensaryId, storeName }) => ({
  ...emptyCart,
  dispensaryId,
  storeName,
  lines: [],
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
const editing =
  edit =>
  (state, { payload }) => {
    if (state.lines.length === 0) {
      Object.assign(state, newCart(payload));
    }
    if (state.dispensaryId === payload.dispensaryId) {
      edit(state, payload);
    }
    forgetIfEmpty(state);
  };

function refreshLine(line, product) {
  const wasCents = line.flag?.wasCents ?? line.product.priceCents;
  if (
    product.priceCents !== undefined &&
    product.priceCents !== line.product.priceCents
  ) {
    line.flag =
      product.priceCents === wasCents
        ? undefined
        : { reason: 'repriced', wasCents };
  }
  Object.assign(line.product, product);
}

/** What was added after the Confirm was sent stays, for another order. */
function removeReserved(cart, { items }) {
  cart.lines = cart.lines
    .map(({ product, qty }) => ({
      product,
      qty: qty - (items.find(item => item.productId === product.id)?.qty ?? 0),
    }))
    .filter(line => line.qty > 0);
  forgetIfEmpty(cart);
}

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
    cartReplaced(_state, { payload }) {
      const cart = newCart(payload);
      payload.lines.forEach(line => mergeLine(cart, line));
      forgetIfEmpty(cart);
      return cart;
    },
    /** `{ quantities: [{ productId, qty }], reason }`; 0 removes the line. */
    linesReduced(state, { payload: { quantities, reason } }) {
      quantities.forEach(({ productId, qty }) => {
        const line = lineOf(state, productId);
        if (qty === 0) {
          removeLine(state, productId);
        } else if (qty < line?.qty) {
          Object.assign(line, { qty, flag: { reason, wanted: line.qty } });
        }
      });
      forgetIfEmpty(state);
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
          refreshLine(line, product);
        }
      });
    },
    slotChosen(state, { payload: slotStart }) {
      state.slotStart = slotStart;
    },
    cartCleared: () => emptyCart,
  },
  extraReducers: builder =>
    builder
      .addCase(confirmSent, (state, { payload }) => {
        state.isSent ||= payload.fromCart;
      })
      .addCase(confirmRefused, state => {
        state.isSent = false;
      })
      .addCase(keyUsed, (state, { payload: reservation }) => {
        if (state.isSent && reservation) {
          removeReserved(state, reservation);
        }
        state.isSent = false;
      }),
});

export const {
  quantitySet,
  linesMerged,
  cartReplaced,
  lineRemoved,
  productsRefreshed,
  linesReduced,
  slotChosen,
  cartCleared,
} = slice.actions;

export const selectCart = state => state.cart;

export const selectCartCount = state =>
  state.cart.lines.reduce((count, line) => count + line.qty, 0);

export const selectQuantity = (state, productId) =>
  lineOf(state.cart, productId)?.qty ?? 0;

/** The `items` of a quote or a reservation. */
export const itemsOf = lines =>
  lines
    .filter(line => line.qty > 0)
    .map(({ product, qty }) => ({ productId: product.id, qty }));

export const selectCartItems = createSelector(
  [state => state.cart.lines],
  itemsOf,
);

export default slice.reducer;
