import { WHEEL_ITEM_HEIGHT } from '@/shared/components/WheelColumn';

const WHEEL_LIST_SELECTOR = '[role="slider"] > [aria-hidden] > div > div';

/** Scrolls each new WheelColumn to its value, as react-native-web ignores `contentOffset`. */
export function positionWheels() {
  const positionedLists = new WeakSet();

  new MutationObserver(() => {
    for (const list of document.querySelectorAll(WHEEL_LIST_SELECTOR)) {
      if (positionedLists.has(list)) continue;
      positionedLists.add(list);
      list.scrollTop = list.closest('[role="slider"]').ariaValueNow * WHEEL_ITEM_HEIGHT;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
