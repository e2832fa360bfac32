// These walk the JSON tree, because queries over the whole app are several times slower.
import {screen} from '@testing-library/react-native/pure';

/** The text of every label and input, apart from those of unfocused screens. */
export const getVisibleText = (node = screen.toJSON()) => {
  if (typeof node === 'string') {
    return node;
  }
  if (node.props['aria-hidden']) {
    return '';
  }
  return node.type === 'TextInput'
    ? node.props.value
    : (node.children ?? [])
        .map(child => getVisibleText(child))
        .filter(Boolean)
        .join(node.type === 'Text' ? '' : ' | ');
};

/** React Native rejects these strings; the test renderer and browsers accept them. */
export const findStringsOutsideText = (node = screen.toJSON()) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? child : findStringsOutsideText(child),
      );
