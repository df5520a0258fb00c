// Stands in for what the system does with the views: sliding screens, and presenting Modals.
import { allIn } from './views.js';

const SLIDE_MS = 350;

const isModal = ({ type }) => type === 'RCTModalHostView';

export const createDisplay = (platform, send, timers) => {
  let root = { type: 'Root', props: {}, children: [] };
  let topTag;
  let slides = 0;
  // By tag, for each Modal that has mounted.
  const isPresented = new Map();

  const tell = (tag, name) => {
    const screen = allIn(root).find((view) => view.tag === tag);
    if (screen) send(screen, name);
  };

  const slide = (fromTag, toTag) => {
    slides++;
    timers.setTimeout(() => {
      tell(fromTag, 'topWillDisappear');
      tell(toTag, 'topWillAppear');
    }, 0);
    timers.setTimeout(() => {
      slides--;
      tell(fromTag, 'topDisappear');
      tell(toTag, 'topAppear');
    }, SLIDE_MS);
  };

  const show = (newRoot) => {
    root = newRoot;
    const views = allIn(root);
    const top = views.findLast(({ type }) => type === 'RNSScreen');
    if (top && top.tag !== topTag) slide(topTag, top.tag);
    topTag = top?.tag;

    // React Native tries once to present a Modal, and UIKit may refuse in the middle of a slide.
    for (const { tag } of views.filter(isModal)) {
      if (!isPresented.has(tag)) isPresented.set(tag, platform === 'android' || slides === 0);
    }
  };

  const isOutOfSight = (view) =>
    view.props.display === 'none' ||
    (view.type === 'RNSScreen' && view.tag !== topTag) ||
    (isModal(view) && !isPresented.get(view.tag));

  const inSight = (view) => ({
    ...view,
    children: view.children.filter((child) => !isOutOfSight(child)).map(inSight),
  });

  return {
    show,
    /** The tree, without what is hidden or covered by another screen. */
    visible: () => inSight(root),
    /** The Modal that is up, if there is one. */
    modal: () => allIn(inSight(root)).findLast(isModal),
    /** iOS's swipe from the edge, which React Navigation hears of only when it is over. */
    swipeBack: () => {
      const [under, top] = allIn(root)
        .filter(({ type }) => type === 'RNSScreen')
        .slice(-2);
      if (!top?.props.gestureEnabled) return;
      slide(top.tag, under.tag);
      timers.setTimeout(() => {
        topTag = under.tag;
        send(top, 'topDismissed', { dismissCount: 1 });
      }, SLIDE_MS);
    },
  };
};
