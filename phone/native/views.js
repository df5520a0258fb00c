// Stands in for Fabric, the native half of the renderer. It keeps a plain tree and lays nothing out.
//
// A view:
//   type      the native component, such as RCTView, RCTText or RNSScreen
//   tag       its number, the same from one render to the next
//   props     what React Native sent across, with the style flattened into it
//   children  the views inside it
//   parent    the view around it
//   handle    React's end of it, which events are addressed to

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const DISCRETE_EVENTS = ['topTouchStart', 'topTouchEnd', 'topTouchCancel', 'topChange'];

/** A view and all the views inside it, in reading order. */
export const allIn = (view) => [view, ...view.children.flatMap(allIn)];

/** A view and the views around it, innermost first. */
export const allAround = (view) => (view ? [view, ...allAround(view.parent)] : []);

export const textIn = (view) =>
  view.type === 'RCTRawText' ? view.props.text : view.children.map(textIn).join('');

const withParents = (node, parent) => {
  const view = { ...node, parent };
  view.children = node.children.map((child) => withParents(child, view));
  return view;
};

// React sends only the props that changed, with null for one that has gone.
const patched = (props, changes) =>
  Object.fromEntries(
    Object.entries({ ...props, ...changes }).filter(([, value]) => value !== null),
  );

/** Calls `onCommit(root)` with each new tree. `send` gives one of its views a native event. */
export const createViews = (onCommit) => {
  let dispatch;
  let priority = PRIORITY.default;

  const manager = {
    createNode: (tag, type, rootTag, props, handle) => ({
      type,
      tag,
      props: patched({}, props),
      children: [],
      handle,
    }),
    cloneNodeWithNewProps: (node, changes) => ({ ...node, props: patched(node.props, changes) }),
    cloneNodeWithNewChildren: (node, children = []) => ({ ...node, children }),
    cloneNodeWithNewChildrenAndProps: (node, changes) => ({
      ...node,
      props: patched(node.props, changes),
      children: [],
    }),
    appendChild: (node, child) => node.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot: (tag, children) =>
      onCommit(withParents({ type: 'Root', tag, props: {}, children })),
    registerEventHandler: (handler) => (dispatch = handler),
    setIsJSResponder: () => {},
    dispatchCommand: () => {},
    sendAccessibilityEvent: () => {},
    configureNextLayoutAnimation: () => {},
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => priority,
  };

  const send = (view, name, details = {}) => {
    if (DISCRETE_EVENTS.includes(name)) priority = PRIORITY.discrete;
    dispatch(view.handle, name, { target: view.tag, ...details });
    priority = PRIORITY.default;
  };

  return { manager, send };
};
