import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

type Element = typeof screen.root;

const CONTROLS_WITH_NATIVE_ROLE = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

function isControl(element: Element): boolean {
  if (typeof element.type !== 'string' || isHiddenFromAccessibility(element)) {
    return false;
  }
  // Pressable gives its host view `onClick`; Text keeps `onPress`.
  const isPressable =
    element.props.onClick !== undefined ||
    (String(element.type) === 'Text' && element.props.onPress !== undefined);
  return (
    element.props.accessible !== false &&
    (isPressable || CONTROLS_WITH_NATIVE_ROLE.includes(element.type))
  );
}

function getName(node: Element | string): string {
  if (typeof node === 'string') {
    return node;
  }
  const {props} = node;
  return (
    props['aria-label'] ??
    props.accessibilityLabel ??
    (props['aria-hidden'] ? '' : node.children.map(getName).join(''))
  );
}

function listProblems(control: Element): string[] {
  const name = getName(control).trim();
  const role =
    control.props.role ??
    control.props.accessibilityRole ??
    CONTROLS_WITH_NATIVE_ROLE.find(type => type === String(control.type));
  return [
    ...(role === undefined ? [`control "${name}" has no role`] : []),
    ...(name === '' ? [`a control with role ${role} has no label`] : []),
  ];
}

/** Asserts that a screen reader can name and classify every rendered control. */
export function expectAccessibleControls(): void {
  const controls = screen.UNSAFE_root.findAll(isControl);
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.flatMap(listProblems)).toEqual([]);
}
