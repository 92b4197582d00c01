import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useConfirm, useSlots } from '../../../hooks/checkout';
import { slotChosen } from '../../../store/cart';
import { useCartQuote } from './useCartQuote';

const choiceOf = ({ dispensaryId, addressId, slotStart, items }) =>
  JSON.stringify([dispensaryId, addressId, slotStart, items]);

/** A total that moves while the customer has changed nothing is pointed out. */
function usePriceChange(choice, totalCents) {
  const [first, setFirst] = useState({});
  if (totalCents === undefined) {
    return [];
  }
  if (first.choice !== choice) {
    setFirst({ choice, totalCents });
    return [];
  }
  return first.totalCents === totalCents
    ? []
    : [{ code: 'price_changed', totalCents }];
}

/** Starts the customer on the first free slot of the day that the cart was priced for. */
function useFirstSlot({ request, quote }, slots = []) {
  const dispatch = useDispatch();
  const free = slots.filter(slot => !slot.full);
  const first =
    !request.slotStart &&
    quote.isCurrent &&
    (free.find(slot => slot.date >= quote.data.limit.date) ?? free[0])?.start;
  useEffect(() => {
    if (first) {
      dispatch(slotChosen(first));
    }
  }, [first, dispatch]);
}

/** useCartQuote, with what Schedule needs to confirm it. The options are useConfirm's. */
export function useScheduling(options) {
  const priced = useCartQuote();
  const { request, quote } = priced;
  const slots = useSlots(request.dispensaryId).data;
  const confirming = useConfirm({ ...options, fromCart: true });
  const { unanswered } = confirming;
  useFirstSlot(priced, slots);

  const choice = choiceOf(request);
  const quotedCents = quote.isCurrent ? quote.data.totalCents : undefined;
  const priceChange = usePriceChange(choice, quotedCents);
  const isRepeat = Boolean(unanswered) && choiceOf(unanswered) === choice;
  const totalCents = isRepeat ? unanswered.expectedTotalCents : quotedCents;

  // If the Confirm did go through, the quote counts its stock, slot and grams against it.
  const [problemsWhenSent, setProblemsWhenSent] = useState([]);
  const problems = isRepeat
    ? []
    : [...(quote.data?.problems ?? []), ...priceChange];

  return {
    ...priced,
    confirming,
    totalCents,
    slot: slots?.find(({ start }) => start === request.slotStart),
    isRetry: isRepeat && !confirming.isPending,
    problems: confirming.isPending ? problemsWhenSent : problems,
    isReady:
      Boolean(request.addressId && request.slotStart) &&
      totalCents !== undefined,
    submit() {
      setProblemsWhenSent(problems);
      confirming.confirm({ ...request, expectedTotalCents: totalCents });
    },
  };
}
