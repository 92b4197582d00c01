import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAddresses } from '../../../hooks/addresses';
import { useQuote } from '../../../hooks/checkout';
import { useOnline } from '../../../hooks/connection';
import { useReorderPreview, useReservation } from '../../../hooks/reservations';
import { itemsOf } from '../../../store/cart';
import { selectPreferences } from '../../../store/preferences';
import { isWhole, withPicks } from './reorderLines';

const NO_CHOICES = { picks: {}, slot: null, addressId: null };

/** The server's preview of a repeat order, with what the customer has changed in it. */
export function useReorderDraft(reservationId, dispensaryId) {
  const isOnline = useOnline();
  const query = useReorderPreview(reservationId, dispensaryId);
  const original = useReservation(reservationId).data;
  const addresses = useAddresses().data;
  const [choices, setChoices] = useState(NO_CHOICES);

  // An address added from here comes back as the delivery address.
  const { addressId: preferredId } = useSelector(selectPreferences);
  const [knownId, setKnownId] = useState(preferredId);
  if (preferredId !== knownId) {
    setKnownId(preferredId);
    setChoices({ ...choices, addressId: preferredId });
  }

  const preview = query.data;
  const lines = withPicks(preview?.items ?? [], choices.picks);
  const chosenAddress = addresses?.find(({ id }) => id === choices.addressId);
  const address = chosenAddress ?? preview?.address;
  const slot = choices.slot ?? preview?.slot;
  const request = {
    dispensaryId: preview?.store.id,
    addressId: address?.id,
    slotStart: slot?.start,
    items: itemsOf(lines),
  };

  // Untouched, the lines and the total come from one answer, so they cannot disagree.
  const isEdited = choices !== NO_CHOICES;
  const requote = useQuote(isEdited ? request : null);
  const quote =
    request.items.length > 0 && (isEdited ? requote.data : preview.quote);
  const isPriced = isEdited ? requote.isCurrent : query.isSuccess;
  const isAddressInDoubt = preview?.addressChanged && !chosenAddress;
  const isNewProgram = Boolean(
    quote && original && quote.program !== original.program,
  );

  const change = update => {
    setChoices(current => ({ ...current, ...update }));
    query.refetch();
  };

  return {
    query,
    requote,
    preview,
    lines,
    address,
    slot,
    quote: quote || null,
    isAddressInDoubt,
    isNewProgram,
    needsDecision:
      !(address && slot && lines.every(isWhole)) ||
      isAddressInDoubt ||
      isNewProgram ||
      quote?.problems?.length > 0,
    /** What Confirm sends: the order and the total on screen. Null until they are current. */
    request:
      isOnline && isPriced && quote && original
        ? { ...request, expectedTotalCents: quote.totalCents }
        : null,
    pick: (line, productId) =>
      change({ picks: { ...choices.picks, [line.previous.id]: productId } }),
    chooseSlot: chosen => change({ slot: chosen }),
    chooseAddress: ({ id }) => change({ addressId: id }),
  };
}
