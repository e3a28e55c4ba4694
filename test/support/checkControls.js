const REPORTED_COMPONENT_COUNT = 8;

const isPressable = ({ type, props }) => type === 'View' && props.accessible && props.onClick;

const hasLabel = ({ props }) => Boolean(props['aria-label'] ?? props.accessibilityLabel);

const hasRole = ({ props }) => Boolean(props.role ?? props.accessibilityRole);

const hasText = (element) =>
  element.findAll(({ type, props }) => type === 'Text' && !props['aria-hidden']).length > 0;

const isInaccessibleControl = (element) =>
  isPressable(element)
    ? !hasRole(element) || !(hasLabel(element) || hasText(element))
    : element.type === 'TextInput' && !hasLabel(element);

const getComponentPath = (element) =>
  element ? [element.type.name, ...getComponentPath(element.parent)].filter(Boolean) : [];

const describeControl = (control) =>
  getComponentPath(control).slice(0, REPORTED_COMPONENT_COUNT).join(' < ');

// Fails any test that ends with a control that has no role or no accessible name.
afterEach(() => {
  // An import would register the library's cleanup first, and so unmount the tree before this hook.
  const { screen } = require('@testing-library/react-native');
  if (screen.isDetached || screen.toJSON() === null) {
    return;
  }

  const controls = screen.UNSAFE_root.findAll(isInaccessibleControl);
  expect(controls.map(describeControl)).toEqual([]);
});
